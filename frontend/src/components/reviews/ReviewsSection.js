import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useReviewAction from "../../hooks/useReviewAction";
import useReviews from "../../hooks/useReviews";
import { space } from "../../theme/tokens";
import Button from "../ui/Button";
import Card from "../ui/Card";
import QueryState from "../ui/QueryState";
import Section from "../ui/Section";
import NoReviews from "./NoReviews";
import RatingSummary from "./RatingSummary";
import ReviewCard from "./ReviewCard";

const SHOWN = 3;

export default function ReviewsSection({ site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, reviews, mine, spread } = useReviews(site.id);
  const write = useReviewAction(site, mine);
  const none = Boolean(query.data) && reviews.length === 0;

  return (
    <Section title={t("reviews.title")} action={none ? null : write}>
      <RatingSummary site={site} spread={spread} />
      {reviews.slice(0, SHOWN).map((review) => (
        <ReviewCard key={review.id} site={site} review={review} />
      ))}
      {!query.data && <QueryState inline query={query} />}
      {none && (
        <Card>
          <NoReviews
            invited={write}
            action={write && { ...write, variant: "secondary", compact: true }}
            style={styles.none}
          />
        </Card>
      )}
      {reviews.length > SHOWN && (
        <Button
          variant="secondary"
          label={t("reviews.seeAll")}
          onPress={() => navigation.navigate("Reviews", { campsiteId: site.id })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  none: { paddingHorizontal: 0, paddingVertical: space.xs },
});
