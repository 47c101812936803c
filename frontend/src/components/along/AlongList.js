import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import { space } from "../../theme/tokens";
import { milestonesOf } from "../../utils/routes/milestones";
import FilterChips from "../filters/FilterChips";
import OfflineQueryState from "../offline/OfflineQueryState";
import SavedOnlyNotice from "../offline/SavedOnlyNotice";
import PagedList from "../ui/PagedList";
import AlongCard from "./AlongCard";
import AlongCount from "./AlongCount";
import Milestones from "./Milestones";
import NoneAlong from "./NoneAlong";

const BATCH_SIZE = 25;

function rowsFrom(fromM, sites = []) {
  const batches = [];
  return sites
    .map((pin, index) => {
      const batch = (batches[Math.floor(index / BATCH_SIZE)] ??= []);
      batch.push(pin.id);
      return { id: pin.id, pin, batch };
    })
    .filter(({ pin }) => pin.alongM >= fromM);
}

const renderItem = ({ item }) => <AlongCard pin={item.pin} batch={item.batch} />;

export default function AlongList({ along }) {
  const { t } = useTranslation();
  const { longUnitM } = useFormat();
  const { query, sites, savedOnly, skippedToM } = along;
  const milestones = useMemo(() => milestonesOf(sites ?? [], longUnitM), [sites, longUnitM]);
  // A filter may have taken the chosen milestone away.
  const fromM = milestones.findLast((alongM) => alongM <= skippedToM) ?? milestones[0] ?? 0;
  const rows = useMemo(() => rowsFrom(fromM, sites), [fromM, sites]);

  return (
    <PagedList
      role="region"
      aria-label={t("along.title")}
      query={query}
      data={rows}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          {savedOnly && <SavedOnlyNotice query={query} />}
          {!savedOnly && rows.length > 0 && (
            <View style={styles.count}>
              <AlongCount along={along} />
            </View>
          )}
          <View style={styles.strips}>
            <FilterChips floating={false} onOpenAll={() => along.setFiltersOpen(true)} />
            {milestones.length > 0 && (
              <View style={styles.secondStrip}>
                <Milestones milestones={milestones} chosen={fromM} onChoose={along.skipTo} />
              </View>
            )}
          </View>
        </>
      }
      ListEmptyComponent={
        <OfflineQueryState query={{ ...query, data: sites }}>
          {() => <NoneAlong along={along} />}
        </OfflineQueryState>
      }
      {...(savedOnly && { ListFooterComponent: null })}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xxs },
  count: { flexDirection: "row" },
  strips: { marginHorizontal: -space.md },
  secondStrip: { marginTop: -space.xs },
});
