import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import useBottomClearance from "../../hooks/useBottomClearance";
import { space } from "../../theme/tokens";
import Section from "../ui/Section";
import StepRow from "./StepRow";

/** A route's directions, beneath `children`. */
export default function StepList({ steps = [], chosen, onChoose, children }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance() + space.md;
  return (
    <FlatList
      data={steps}
      extraData={chosen}
      renderItem={({ item }) => <StepRow step={item} chosen={item === chosen} onPress={() => onChoose(item)} />}
      ListHeaderComponent={
        <View style={styles.above}>
          {children}
          {steps.length > 0 && <Section title={t("route.directions")} style={styles.title} />}
        </View>
      }
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.xxs },
  above: { gap: 10 },
  title: { marginVertical: space.xxs },
});
