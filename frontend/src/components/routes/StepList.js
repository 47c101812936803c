import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import useBottomClearance from "../../hooks/useBottomClearance";
import { space } from "../../theme/tokens";
import Section from "../ui/Section";
import { listScroller } from "../ui/listScroller";
import StepRow from "./StepRow";

/** A route's directions, beneath `children`. It goes back to the top to show a new `problem`. */
export default function StepList({ steps = [], chosen, onChoose, problem, footer, children }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance() + space.md;
  const list = useRef(null);
  useEffect(() => {
    if (problem) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [problem]);

  return (
    <FlatList
      renderScrollComponent={listScroller}
      ref={list}
      data={steps}
      extraData={chosen}
      renderItem={({ item }) => (
        <StepRow step={item} chosen={item === chosen} onPress={() => onChoose(item)} />
      )}
      ListHeaderComponent={
        <View style={styles.above}>
          {children}
          {steps.length > 0 && <Section title={t("route.directions")} style={styles.title} />}
        </View>
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.below}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.xxs },
  above: { gap: 10 },
  below: { paddingTop: space.sm },
  title: { marginVertical: space.xxs },
});
