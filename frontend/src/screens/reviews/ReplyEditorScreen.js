import { REPLY_LENGTH } from "@campfern/common/community";
import { replyChanges } from "@campfern/common/schemas/posts";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import ProseField from "../../components/form/ProseField";
import SubmitButton from "../../components/form/SubmitButton";
import Page from "../../components/layout/Page";
import ReplacementNotice from "../../components/posts/ReplacementNotice";
import TranslatableText from "../../components/translation/TranslatableText";
import Card from "../../components/ui/Card";
import Spinner from "../../components/ui/Spinner";
import Stars from "../../components/ui/Stars";
import Text from "../../components/ui/Text";
import useCampsiteOrId from "../../hooks/useCampsiteOrId";
import useDraftForm from "../../hooks/useDraftForm";
import usePosting from "../../hooks/usePosting";
import useReviewToAnswer from "../../hooks/useReviewToAnswer";
import { space } from "../../theme/tokens";
import { campsiteName } from "../../utils/campsiteName";

export default function ReplyEditorScreen({ route }) {
  const { t } = useTranslation();
  const { campsiteId, reviewId } = route.params;
  const site = useCampsiteOrId(campsiteId);
  const { review, loading, mine } = useReviewToAnswer(campsiteId, reviewId);
  const { saveReply } = usePosting(site);
  const form = useDraftForm(replyChanges, {
    draftName: `reply.${reviewId}`,
    values: { text: mine?.text ?? "" },
    resetOptions: { keepDirtyValues: true },
    onSubmit: ({ text }) => saveReply({ reviewId, text }, mine),
  });

  return (
    <Page
      title={t(mine ? "reviews.reply.edit" : "reviews.reply.add")}
      subtitle={campsiteName(t, site)}
      footer={<SubmitButton form={form} label={t(mine ? "ui.save" : "reviews.post")} />}
    >
      {loading && <Spinner />}
      {review && (
        <Card style={styles.quote}>
          <Text variant="strong">{review.author.displayName}</Text>
          <Stars value={review.rating} size={12} />
          <TranslatableText selectable post={review} color="textSoft" />
        </Card>
      )}
      <ReplacementNotice post={mine} />
      <ProseField form={form} name="text" label={t("reviews.reply.yours")} max={REPLY_LENGTH.max} />
    </Page>
  );
}

const styles = StyleSheet.create({
  quote: { gap: space.xxs },
});
