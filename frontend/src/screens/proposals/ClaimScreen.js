import { CLAIM_ROLES } from "@campfern/common/community";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ChoiceField from "../../components/form/ChoiceField";
import SubmitButton from "../../components/form/SubmitButton";
import Page from "../../components/layout/Page";
import PhotoField from "../../components/photos/PhotoField";
import NoteField from "../../components/proposals/fields/NoteField";
import Notice from "../../components/ui/Notice";
import Text from "../../components/ui/Text";
import useCampsiteOrId from "../../hooks/useCampsiteOrId";
import useProposalForm from "../../hooks/useProposalForm";
import { campsiteName } from "../../utils/campsiteName";
import { claimForm, claimValues } from "../../utils/proposalForms";

export default function ClaimScreen({ route }) {
  const { t } = useTranslation();
  const site = useCampsiteOrId(route.params.campsiteId);
  const form = useProposalForm(claimForm, { kind: "claimCampsite", site, valuesFor: claimValues });
  const [preparing, setPreparing] = useState(false);
  const roles = CLAIM_ROLES.map((value) => ({ value, label: t(`claim.roles.${value}`) }));

  return (
    <Page
      title={t("claim.title")}
      subtitle={campsiteName(t, site)}
      footer={<SubmitButton form={form} label={t("claim.send")} disabled={preparing} />}
    >
      <Text color="textSoft">{t("claim.benefit")}</Text>
      <ChoiceField form={form} name="role" label={t("claim.role")} options={roles} />
      <NoteField
        form={form}
        name="evidenceNote"
        label={t("claim.note")}
        placeholder={t("claim.notePrompt")}
      />
      <Notice icon="lock" text={t("claim.private")} />
      <PhotoField
        form={form}
        name="photos"
        label={t("claim.photo")}
        hint={t("claim.photoHint")}
        limit={1}
        onBusyChange={setPreparing}
      />
    </Page>
  );
}
