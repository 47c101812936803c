import { REVIEW_LENGTH } from "@campfern/common/community";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ProseField from "../../components/form/ProseField";
import SubmitButton from "../../components/form/SubmitButton";
import Page from "../../components/layout/Page";
import PhotoField from "../../components/photos/PhotoField";
import HiddenTag from "../../components/posts/HiddenTag";
import ReplacementNotice from "../../components/posts/ReplacementNotice";
import RatingField from "../../components/reviews/RatingField";
import BlankState from "../../components/ui/BlankState";
import Button from "../../components/ui/Button";
import { useDialogs } from "../../context/DialogContext";
import useAnswers from "../../hooks/useAnswers";
import useCampsiteOrId from "../../hooks/useCampsiteOrId";
import useReviewAction from "../../hooks/useReviewAction";
import useReviewForm from "../../hooks/useReviewForm";
import { campsiteName } from "../../utils/campsiteName";

export default function ReviewEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const site = useCampsiteOrId(route.params.campsiteId);
  const { questions } = useAnswers(site);
  const [preparing, setPreparing] = useState(false);

  /** Every review ends here, once it is safe in the outbox. */
  function finish({ isNew }) {
    if (isNew && questions.length > 0) {
      return navigation.replace("Answers", { campsiteId: site.id, after: "review" });
    }
    if (isNew) toast(t("reviews.thanks"));
    navigation.goBack();
  }

  const { form, mine, deletion } = useReviewForm(site, finish);
  const label = t(mine ? "ui.save" : "reviews.post");
  const action = useReviewAction(site, mine);

  // An owner can get here by signing in on the way.
  if (!action) {
    return (
      <Page title={t("reviews.add")} subtitle={campsiteName(t, site)}>
        <BlankState icon="key" title={t("rules.ownSite")} />
      </Page>
    );
  }

  return (
    <Page
      title={action.label}
      subtitle={campsiteName(t, site)}
      footer={<SubmitButton form={form} label={label} disabled={preparing} />}
    >
      {mine && <HiddenTag post={mine} />}
      <ReplacementNotice post={mine} />
      <RatingField form={form} name="rating" label={t("reviews.rating")} />
      <ProseField
        form={form}
        name="text"
        label={t("reviews.yours")}
        placeholder={t("reviews.prompt")}
        max={REVIEW_LENGTH.max}
      />
      <PhotoField
        form={form}
        name="photos"
        label={t("photos.title")}
        hint={t("photos.privacy")}
        onBusyChange={setPreparing}
      />
      {deletion && <Button compact {...deletion} />}
    </Page>
  );
}
