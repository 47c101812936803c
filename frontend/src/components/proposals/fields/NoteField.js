import { MAX_NOTE_LENGTH } from "@campfern/common/community";
import { useTranslation } from "react-i18next";

import ProseField from "../../form/ProseField";

/** What only the moderator who decides will read. */
export default function NoteField(field) {
  const { t } = useTranslation();
  return (
    <ProseField
      name="note"
      label={t("suggest.note")}
      placeholder={t("suggest.notePrompt")}
      max={MAX_NOTE_LENGTH}
      {...field}
    />
  );
}
