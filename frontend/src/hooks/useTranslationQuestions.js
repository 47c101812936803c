import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../context/DialogContext";
import { openExternalLink, siteOf } from "../services/translation/externalLink";
import { errorText } from "../utils/errorText";

/** The dialogs of the translation flow. Each resolves to null unless the flow is to go on. */
export default function useTranslationQuestions({ serverTranslates, link }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { choose, toast } = useDialogs();

  // A download can fail long after the user has gone to another screen.
  const ask = async (question) => (navigation.isFocused() ? choose(question) : null);

  function linkOption() {
    const site = siteOf(link);
    return {
      value: "link",
      icon: "arrow-up-right-from-square",
      label: t("translation.consent.openLink", { site }),
      note: t("translation.consent.linkShares", { site }),
    };
  }

  async function askWhereToSend(text, options) {
    const answer = await ask({
      title: t("translation.consent.title"),
      text: t("translation.consent.text"),
      quote: text,
      options: link ? [...options, linkOption()] : options,
    });
    if (answer !== "link") return answer;
    openExternalLink(link, { text, target: i18n.language }).catch((error) =>
      toast(errorText(t, error)),
    );
    return null;
  }

  const serverOptions = () => [
    { value: "once", variant: "primary", label: t("translation.consent.once") },
    {
      value: "always",
      label: t("translation.consent.always"),
      note: t("translation.consent.server"),
    },
  ];

  return {
    toDownload: () =>
      ask({
        title: t("translation.pack.title"),
        text: t("translation.pack.text"),
        options: [
          {
            value: "download",
            variant: "primary",
            icon: "download",
            label: t("translation.pack.download"),
          },
          { value: "anotherWay", label: t("translation.anotherWay") },
        ],
      }),
    toSend: (text) => askWhereToSend(text, serverTranslates ? serverOptions() : []),
    toOpenLink: (text) => askWhereToSend(text, []),
  };
}
