import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import SubmitButton from "../../components/form/SubmitButton";
import Page from "../../components/layout/Page";
import CampsiteGate from "../../components/proposals/CampsiteGate";
import CoverField from "../../components/proposals/fields/CoverField";
import FactGroup from "../../components/proposals/fields/FactGroup";
import PinPicker from "../../components/proposals/PinPicker";
import Notice from "../../components/ui/Notice";
import useFormat from "../../hooks/useFormat";
import usePinField from "../../hooks/usePinField";
import useProposalForm from "../../hooks/useProposalForm";
import { useWithUnsentEdits } from "../../hooks/useUnsentEdits";
import { campsiteName } from "../../utils/campsiteName";
import { changedFacts, FACT_GROUPS, typedFacts, withChanges } from "../../utils/editableFacts";
import { editForm } from "../../utils/proposalForms";

export default function OwnerEditScreen() {
  const { t } = useTranslation();
  return (
    <CampsiteGate editorsOnly title={t("owner.edit")}>
      {(site) => <Editor stored={site} />}
    </CampsiteGate>
  );
}

function Editor({ stored }) {
  const { t } = useTranslation();
  const format = useFormat();
  const site = useWithUnsentEdits(stored);
  const before = typedFacts(site, format);
  const form = useProposalForm(editForm(before), {
    kind: "editCampsite",
    site,
    valuesFor: (refused) =>
      refused ? typedFacts(withChanges(site, refused.changes), format) : before,
    payloadOf: (changes) => ({ changes }),
    thanks: "owner.sent",
  });
  const pin = usePinField(form);

  if (pin.placing) return <PinPicker pin={pin} />;

  return (
    <Page
      title={t("owner.edit")}
      subtitle={campsiteName(t, site)}
      footer={<SaveChanges form={form} before={before} />}
    >
      <Notice text={t("owner.effect")} />
      {FACT_GROUPS.map(({ title, facts }) => (
        <FactGroup key={title} form={form} pin={pin} title={t(title)} facts={facts} />
      ))}
      <CoverField form={form} site={site} />
    </Page>
  );
}

function SaveChanges({ form, before }) {
  const { t } = useTranslation();
  const count = changedFacts(before, useWatch({ control: form.control })).length;
  const label = count > 0 ? t("owner.save", { count }) : t("ui.save");
  return <SubmitButton form={form} label={label} disabled={count === 0} />;
}
