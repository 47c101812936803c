import { useTranslation } from "react-i18next";

import SubmitButton from "../../components/form/SubmitButton";
import Page from "../../components/layout/Page";
import FactGroup from "../../components/proposals/fields/FactGroup";
import NoteField from "../../components/proposals/fields/NoteField";
import NearbyWarning from "../../components/proposals/NearbyWarning";
import PinPicker from "../../components/proposals/PinPicker";
import Notice from "../../components/ui/Notice";
import { PIN_ZOOM } from "../../hooks/usePinCamera";
import usePinField from "../../hooks/usePinField";
import useProposalForm from "../../hooks/useProposalForm";
import { YES_OR_NO_GROUPS } from "../../utils/editableFacts";
import { linkedTarget } from "../../utils/map/targets";
import { suggestionForm, suggestionValues } from "../../utils/proposalForms";

const GROUPS = [{ title: "owner.basics", facts: ["name", "position"] }, ...YES_OR_NO_GROUPS];

export default function SuggestScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const form = useProposalForm(suggestionForm, {
    kind: "suggestCampsite",
    valuesFor: suggestionValues,
    onSent: () => navigation.popTo("Contributions", { list: "suggestions" }),
  });
  const pin = usePinField(form);

  if (pin.placing) {
    return <PinPicker isNew pin={pin} start={linkedTarget({ zoom: PIN_ZOOM, ...params })} />;
  }

  // Its pin may be far from the part of the map that the user has just come from.
  const isOldDraft = !pin.justPlaced && !params.refusedId;
  const startAgain = () => form.reset(suggestionValues(), { keepDirtyValues: false });

  return (
    <Page
      title={t("suggest.title")}
      subtitle={t("suggest.answerWhatYouKnow")}
      footer={<SubmitButton form={form} label={t("suggest.send")} />}
    >
      {isOldDraft && (
        <Notice
          text={t("suggest.draft")}
          action={{ label: t("suggest.startAgain"), onPress: startAgain }}
        />
      )}
      <NearbyWarning position={pin.position} />
      {GROUPS.map(({ title, facts }) => (
        <FactGroup key={title} form={form} pin={pin} title={t(title)} facts={facts} />
      ))}
      <NoteField form={form} />
    </Page>
  );
}
