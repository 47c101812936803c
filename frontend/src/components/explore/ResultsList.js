import { memo, useDeferredValue, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useCampsiteList from "../../hooks/useCampsiteList";
import { space } from "../../theme/tokens";
import SuggestButton from "../proposals/SuggestButton";
import BlankState from "../ui/BlankState";
import PagedList from "../ui/PagedList";
import ResultCard from "./ResultCard";
import SortChoice from "./SortChoice";

const renderItem = ({ item }) => <ResultCard site={item} />;

function ResultsList({ view, sort: wantedSort, onSortChange }) {
  const { t } = useTranslation();
  const { query, sort, listKey } = useCampsiteList(view.box, wantedSort);
  // New results are built in slices that a gesture can interrupt. A further page builds no row yet.
  const lastData = useDeferredValue(query.data);
  const isBuilt = lastData?.pages[0] === query.data?.pages[0];
  const isEmpty = query.data?.pages[0].items.length === 0;
  const hasLastPage = query.isSuccess && !query.isPlaceholderData && !query.hasNextPage;
  // When there are none, the header above offers it.
  const isAllListed = isBuilt && hasLastPage && !isEmpty;

  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [listKey]);

  return (
    <PagedList
      ref={list}
      role="region"
      aria-label={t("explore.list")}
      // An empty list is at its end, and would ask for page after page.
      query={isBuilt ? query : { ...query, data: lastData, hasNextPage: false }}
      renderItem={renderItem}
      initialNumToRender={6}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      // Further ahead than rows are built, so that a new page never has to be built in a hurry.
      onEndReachedThreshold={3}
      ListHeaderComponent={isEmpty ? null : <SortChoice value={sort} onChange={onSortChange} />}
      empty={<BlankState icon="binoculars" title={t("explore.emptyHint")} />}
      contentContainerStyle={styles.content}
      {...(isAllListed && { ListFooterComponent: <SuggestButton view={view} variant="quiet" /> })}
    />
  );
}

export default memo(ResultsList);

const styles = StyleSheet.create({
  content: { paddingTop: space.xxs },
});
