import { MAX_NOTE_LENGTH } from "@campfern/common/community";
import { decision as decisionInput } from "@campfern/common/schemas/moderation";
import { useTranslation } from "react-i18next";

import useSchemaForm from "../../hooks/useSchemaForm";
import { campsiteName } from "../../utils/campsiteName";
import ProseField from "../form/ProseField";
import SubmitButton from "../form/SubmitButton";
import FactChanges from "../proposals/FactChanges";
import PersonLine from "../safety/PersonLine";
import ModalSheet from "../ui/ModalSheet";
import Text from "../ui/Text";
import DisputeLine from "./DisputeLine";

/** The last look before `decision` is made on `item`. Closing it by mistake keeps the note. */
export default function DecisionSheet({ visible, item, decision, onDecide, onClose }) {
  const { t } = useTranslation();
  const { label, effect, danger } = decision;
  const takesNote = decision.takesNote && Boolean(item.author);
  const about = item.campsite ? campsiteName(t, item.campsite) : item.name;
  const form = useSchemaForm(decisionInput.pick(takesNote ? { note: true } : {}), {
    defaultValues: { note: "" },
    onSubmit: ({ note }) => onDecide(note).then(onClose),
  });

  return (
    <ModalSheet
      visible={visible}
      title={t(label)}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t(label)} variant={danger ? "danger" : "primary"} />}
    >
      {item.campers ? (
        <DisputeLine item={item} detail={about} />
      ) : (
        <PersonLine person={item.author} detail={about} />
      )}
      {item.changes?.length > 0 && <FactChanges changes={item.changes} />}
      {effect && <Text color="textSoft">{t(effect)}</Text>}
      {takesNote && (
        <ProseField form={form} name="note" label={t("moderation.note")} max={MAX_NOTE_LENGTH} />
      )}
    </ModalSheet>
  );
}
