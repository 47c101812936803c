import { QUEUES } from "@campfern/common/community";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import useChosenInView from "../../hooks/useChosenInView";
import useFormat from "../../hooks/useFormat";
import useQueueCounts from "../../hooks/useQueueCounts";
import { themed } from "../../theme/themed";
import { radius, space } from "../../theme/tokens";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";

const NOT_COUNTED = "–";

/** The four queues with their counts. Long words and large text scroll, and leave the list its room. */
export default function QueueTabs({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const counts = useQueueCounts();
  const { strip, option } = useChosenInView(value);

  return (
    <ScrollView
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tabs}
      {...strip}
    >
      {QUEUES.map((queue) => (
        <Tappable
          key={queue}
          role="tab"
          aria-selected={queue === value}
          onPress={() => onChange(queue)}
          style={[styles.tab, queue === value && styles.chosen]}
          {...option(queue)}
        >
          <Text variant="title" color={queue === value ? "onAccent" : "onBrand"} center>
            {counts ? format.number(counts[queue]) : NOT_COUNTED}
          </Text>
          <Text variant="caption" color={queue === value ? "onAccent" : "onBrand"} center>
            {t(`moderation.queues.${queue}`)}
          </Text>
        </Tappable>
      ))}
    </ScrollView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    strip: { marginHorizontal: -space.md },
    tabs: { flexGrow: 1, gap: 6, paddingHorizontal: space.md },
    tab: {
      flexGrow: 1,
      padding: 6,
      borderRadius: radius.sm,
      backgroundColor: colors.brandRaised,
    },
    chosen: { backgroundColor: colors.accent },
  }),
);
