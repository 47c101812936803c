import { use, useMemo } from "react";
import { useTranslation } from "react-i18next";
import useLatestCallback from "use-latest-callback";

import { TranslatorContext } from "../context/TranslatorContext";
import { showTranslation } from "../services/translation/translations";
import useAccount from "./useAccount";
import useAccountAction from "./useAccountAction";
import useServerConfig from "./useServerConfig";
import useTranslationQuestions from "./useTranslationQuestions";

/**
 * `translate(post)` starts the translation flow, and `offerLink(text)` offers just the external link.
 * What the server offers is read ahead of the tap, so that declining makes no call at all.
 */
export default function useTranslateActions() {
  const { i18n } = useTranslation();
  const translator = use(TranslatorContext);
  const { user } = useAccount();
  const { translatesOnline: serverTranslates = true, translateLink } = useServerConfig() ?? {};
  const ask = useTranslationQuestions({ serverTranslates, link: translateLink });

  const start = useAccountAction(({ text, language }) =>
    showTranslation(
      { text, source: language, target: i18n.language },
      { translator, ask, serverTranslates, userId: user.id },
    ),
  );
  const translate = useLatestCallback(start);
  const offerLink = useLatestCallback(ask.toOpenLink);
  return useMemo(
    () => ({ translate, offerLink: translateLink && offerLink }),
    [translate, offerLink, translateLink],
  );
}
