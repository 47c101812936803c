import { StyleSheet, View } from "react-native";

import { column, space } from "../../theme/tokens";
import LoadFailure from "../ui/LoadFailure";
import Spinner from "../ui/Spinner";
import Text from "../ui/Text";

/** One end of the messages: more that is `loading` while it `isOpen`, or else the words `end`. */
export default function ListEdge({ isOpen, loading, end }) {
  const more = loading.isError ? (
    <LoadFailure inline error={loading.error} onRetry={loading.mutate} />
  ) : (
    <Spinner />
  );
  return (
    <View style={styles.edge}>
      {isOpen ? (
        more
      ) : (
        <Text variant="small" color="textSoft" center>
          {end}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { ...column, paddingHorizontal: space.md, paddingTop: space.md },
});
