import { memo, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useCampsiteList from "../../hooks/useCampsiteList";
import useLocation from "../../hooks/useLocation";
import { space } from "../../theme/tokens";
import LocationPrompt from "../filters/LocationPrompt";
import SuggestButton from "../proposals/SuggestButton";
import BlankState from "../ui/BlankState";
import PagedList from "../ui/PagedList";
import Segments from "../ui/Segments";
import Text from "../ui/Text";
import ResultCard from "./ResultCard";

const renderItem = ({ item }) => <ResultCard site={item} />;

function ResultsList({ view, sort: wantedSort, onSortChange }) {
  const { t } = useTranslation();
  const { position } = useLocation();
  const { query, sort } = useCampsiteList(view.box, wantedSort);
  // Deferred, so that the first screenful is built in slices that a gesture can interrupt.
  const hasRows = useDeferredValue(query.data !== undefined);
  const sorts = [
    { value: "distance", icon: "location-arrow", disabled: !position },
    { value: "rating", icon: "star" },
  ].map((option) => ({ ...option, label: t(`explore.sort.${option.value}`) }));
  // When there are none, the header above offers it.
  const isAllListed =
    hasRows && query.isSuccess && !query.hasNextPage && query.data.pages[0].items.length > 0;

  return (
    <PagedList
      role="region"
      aria-label={t("explore.list")}
      query={hasRows ? query : { ...query, data: undefined }}
      renderItem={renderItem}
      initialNumToRender={6}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      ListHeaderComponent={
        <View style={styles.head}>
          <View style={styles.sort}>
            <Text variant="label" color="textSoft" aria-hidden>
              {t("explore.sort.label")}
            </Text>
            <Segments
              label={t("explore.sort.label")}
              options={sorts}
              value={sort}
              onChange={onSortChange}
            />
          </View>
          <LocationPrompt />
        </View>
      }
      empty={<BlankState icon="binoculars" title={t("explore.emptyHint")} />}
      contentContainerStyle={styles.content}
      {...(isAllListed && { ListFooterComponent: <SuggestButton view={view} variant="quiet" /> })}
    />
  );
}

export default memo(ResultsList);

const styles = StyleSheet.create({
  content: { paddingTop: space.xxs },
  sort: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
    paddingStart: space.xxs,
  },
  head: { gap: space.xs, paddingBottom: space.sm },
});
