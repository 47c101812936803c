import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import useBottomClearance from "../../hooks/useBottomClearance";
import { space } from "../../theme/tokens";
import BlankState from "../ui/BlankState";
import Card from "../ui/Card";
import QueryState from "../ui/QueryState";
import Section from "../ui/Section";
import PlaceRow from "./PlaceRow";

/** What a search `query` found or, before anything is typed, the `recent` places. */
export default function PlaceResults({ query, recent, onPick }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance() + space.md;
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {query ? (
        <QueryState
          query={query}
          isEmpty={({ items }) => items.length === 0}
          empty={
            <BlankState icon="signs-post" title={t("ui.noMatches")} text={t("ui.checkSpelling")} />
          }
        >
          {({ items }) => <Places places={items} onPick={onPick} />}
        </QueryState>
      ) : (
        <RecentPlaces recent={recent} onPick={onPick} />
      )}
    </ScrollView>
  );
}

function RecentPlaces({ recent: { places, forgetAll }, onPick }) {
  const { t } = useTranslation();
  if (places.length === 0) {
    return (
      <BlankState
        icon="compass"
        title={t("explore.search.promptTitle")}
        text={t("explore.search.promptText")}
      />
    );
  }
  return (
    <Section
      title={t("explore.search.recent")}
      action={{ label: t("ui.clear"), onPress: forgetAll }}
    >
      <Places places={places} onPick={onPick} />
    </Section>
  );
}

const Places = ({ places, onPick }) => (
  <Card rows>
    {places.map((place) => (
      <PlaceRow key={place.id} place={place} onPress={() => onPick(place)} />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  content: { padding: space.md },
});
