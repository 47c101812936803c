import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useOnline from "../../hooks/useOnline";
import useQueue from "../../hooks/useQueue";
import { space } from "../../theme/tokens";
import { DECISIONS } from "../../utils/decisions";
import BlankState from "../ui/BlankState";
import Button from "../ui/Button";
import Card from "../ui/Card";
import PagedList from "../ui/PagedList";
import ClaimItem from "./ClaimItem";
import CorrectionItem from "./CorrectionItem";
import DecisionSheet from "./DecisionSheet";
import NeedsConnection from "./NeedsConnection";
import ReportItem from "./ReportItem";
import SuggestionItem from "./SuggestionItem";

const ITEMS = {
  reports: ReportItem,
  suggestions: SuggestionItem,
  corrections: CorrectionItem,
  claims: ClaimItem,
};

export default function QueueList({ queue }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { query, decide } = useQueue(queue);
  // The sheet is not the card's, since a refresh may take the card away while a note is being typed.
  const [asked, setAsked] = useState(null);
  const Item = ITEMS[queue];

  const renderItem = ({ item }) => (
    <Card role="article">
      <Item item={item} />
      <View style={styles.decisions}>
        {DECISIONS[queue](item).map((decision) => (
          <Button
            key={decision.action}
            compact
            variant={decision.danger ? "danger" : "primary"}
            label={t(decision.label)}
            disabled={!online}
            onPress={() => setAsked({ item, decision, visible: true })}
            style={styles.decision}
          />
        ))}
      </View>
    </Card>
  );

  return (
    <>
      {query.data && <NeedsConnection pinned />}
      <PagedList
        query={query}
        renderItem={renderItem}
        // A card can fill the screen, and hold a map.
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={5}
        empty={<BlankState icon="circle-check" title={t("moderation.nothingWaiting")} />}
      />
      {asked && (
        <DecisionSheet
          key={asked.item.id + asked.decision.action}
          {...asked}
          onDecide={(note) => decide(asked.item, asked.decision, note)}
          // A slow answer must not close the sheet of the next item.
          onClose={() =>
            setAsked((now) => (now.item.id === asked.item.id ? { ...now, visible: false } : now))
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  decisions: { flexDirection: "row", flexWrap: "wrap", gap: space.xs, marginTop: space.xxs },
  decision: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
});
