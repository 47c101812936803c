import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Page from "../../components/layout/Page";
import NoReviews from "../../components/reviews/NoReviews";
import RatingSummary from "../../components/reviews/RatingSummary";
import ReviewCard from "../../components/reviews/ReviewCard";
import Button from "../../components/ui/Button";
import PagedList from "../../components/ui/PagedList";
import useCampsiteOrId from "../../hooks/useCampsiteOrId";
import useReviewAction from "../../hooks/useReviewAction";
import useReviews from "../../hooks/useReviews";
import { space } from "../../theme/tokens";
import { campsiteName } from "../../utils/campsiteName";

export default function ReviewsScreen({ route }) {
  const { t } = useTranslation();
  const site = useCampsiteOrId(route.params.campsiteId);
  const { query, reviews, mine, spread } = useReviews(site.id);
  const write = useReviewAction(site, mine);

  return (
    <Page
      title={t("reviews.title")}
      subtitle={campsiteName(t, site)}
      scroll={false}
      footer={write && <Button {...write} />}
    >
      <PagedList
        query={query}
        data={reviews}
        ListHeaderComponent={<RatingSummary site={site} spread={spread} style={styles.summary} />}
        renderItem={({ item }) => <ReviewCard site={site} review={item} />}
        empty={<NoReviews invited={write} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: space.md },
});
