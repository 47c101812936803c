import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import { space } from "../../theme/tokens";
import RefusedNotice from "../outbox/RefusedNotice";
import PostStatus from "../posts/PostStatus";
import Card from "../ui/Card";
import Monogram from "../ui/Monogram";
import Text from "../ui/Text";

/** Who posted a photo and when, with `children` at the end of the line. */
export default function ViewerCaption({ photo, style, children }) {
  const format = useFormat();
  const name = photo.author.displayName;
  return (
    <View style={[styles.caption, style]}>
      {photo.row?.refusal ? (
        <Card>
          <RefusedNotice row={photo.row} />
        </Card>
      ) : (
        <PostStatus post={photo} />
      )}
      <View style={styles.line}>
        <Monogram name={name} />
        <View style={styles.words}>
          <Text variant="strong" color="onBrand">
            {name}
          </Text>
          <Text variant="small" color="onBrandSoft">
            {format.date(photo.createdAt)}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: space.sm },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1 },
});
