import { LANGUAGE_NAMES } from "@campfern/common/languages";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../../context/DialogContext";
import usePreferences from "../../hooks/usePreferences";
import { chooseLanguage } from "../../services/preferences";
import PickerRow from "../ui/PickerRow";
import Spinner from "../ui/Spinner";

const { compare } = new Intl.Collator("en");

// One order in every language, so that someone lost in a strange one can find their way back.
const OPTIONS = Object.entries(LANGUAGE_NAMES)
  .map(([value, label]) => ({ value, label, keywords: [value] }))
  .sort((a, b) => compare(a.label, b.label));

export default function LanguageRow() {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const { language } = usePreferences();
  const change = useMutation({
    mutationFn: chooseLanguage,
    // One at a time, so that a slow download never overrules a later choice.
    scope: { id: "language" },
    onError: () => toast(t("errors.offline")),
  });

  return (
    <PickerRow
      icon="language"
      title={t("profile.language")}
      options={OPTIONS}
      value={language}
      onChange={change.mutate}
      trailing={change.isPending ? <Spinner /> : undefined}
    />
  );
}
