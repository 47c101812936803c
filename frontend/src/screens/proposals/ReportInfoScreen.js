import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import SubmitButton from "../../components/form/SubmitButton";
import Page from "../../components/layout/Page";
import CampsiteGate from "../../components/proposals/CampsiteGate";
import CorrectionChoices from "../../components/proposals/CorrectionChoices";
import FactCorrection from "../../components/proposals/FactCorrection";
import NoteField from "../../components/proposals/fields/NoteField";
import PinPicker from "../../components/proposals/PinPicker";
import Notice from "../../components/ui/Notice";
import Text from "../../components/ui/Text";
import useFormat from "../../hooks/useFormat";
import usePinField from "../../hooks/usePinField";
import useProposalForm from "../../hooks/useProposalForm";
import { campsiteName } from "../../utils/campsiteName";
import { correctionForm, correctionValues } from "../../utils/proposalForms";

export default function ReportInfoScreen() {
  const { t } = useTranslation();
  return <CampsiteGate title={t("correct.title")}>{(site) => <Steps site={site} />}</CampsiteGate>;
}

function Steps({ site }) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useProposalForm(correctionForm(site), {
    kind: "correctCampsite",
    site,
    valuesFor: (refused) => correctionValues(site, refused, format),
  });
  const pin = usePinField(form);
  const { field } = useController({ control: form.control, name: "about" });
  const about = field.value;
  const heading = { title: t("correct.title"), subtitle: campsiteName(t, site) };

  function choose(next) {
    field.onChange(next);
    form.clearErrors();
    if (next === "position") pin.move();
  }

  if (pin.placing) return <PinPicker pin={pin} />;

  if (!about) {
    return (
      <Page {...heading}>
        <CorrectionChoices site={site} onChoose={choose} />
      </Page>
    );
  }

  return (
    <Page
      key={about}
      {...heading}
      onBack={() => choose(null)}
      footer={<SubmitButton form={form} label={t("correct.send")} />}
    >
      <Fields form={form} pin={pin} site={site} about={about} />
    </Page>
  );
}

function Fields({ form, pin, site, about }) {
  const { t } = useTranslation();
  if (about === "other") {
    return <NoteField form={form} label={t("correct.question")} placeholder={undefined} />;
  }
  return (
    <>
      {about === "closed" ? (
        <>
          <Text variant="title" level={2}>
            {t("correct.closed")}
          </Text>
          <Notice tone="warning" text={t("correct.closedEffect")} />
        </>
      ) : (
        <FactCorrection form={form} pin={pin} site={site} fact={about} />
      )}
      <NoteField form={form} />
    </>
  );
}
