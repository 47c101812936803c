import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";
import Monogram from "../ui/Monogram";
import Text from "../ui/Text";

/** A person, with small print or a `mark` under their name. `children` go beside them, or beneath. */
export default function PersonLine({ person, detail, mark, style, children }) {
  return (
    <View style={[styles.line, style]}>
      <View style={styles.person}>
        <Monogram name={person.displayName} />
        <View style={styles.words}>
          <Text variant="strong">{person.displayName}</Text>
          {detail ? (
            <Text variant="small" color="textSoft">
              {detail}
            </Text>
          ) : null}
          {mark}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.xs,
  },
  person: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 145,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
  },
  words: { flex: 1 },
});
