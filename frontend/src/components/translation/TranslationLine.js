import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useAnnouncement from "../../hooks/useAnnouncement";
import { bubbleTone } from "../../theme/bubbleTone";
import { space } from "../../theme/tokens";
import { errorText } from "../../utils/errorText";
import Spinner from "../ui/Spinner";
import Text from "../ui/Text";
import TextAction from "./TextAction";

function credit(t, { isOnline, maker }) {
  if (isOnline) return t("translation.by.server");
  return maker ? t("translation.by.maker", { name: maker }) : t("translation.by.device");
}

function describe(t, post, translation, { translate, offerLink }) {
  const { status, result, error, showOriginal } = translation;
  const start = () => translate(post);
  const retry = { label: t("ui.retry"), onPress: start };
  const cancel = { label: t("ui.cancel"), onPress: showOriginal };

  switch (status) {
    case "downloading":
      return { busy: true, words: t("translation.pack.downloading"), buttons: [cancel] };
    case "translating":
      return { busy: true, words: t("translation.translating"), buttons: [cancel] };
    case "translated":
      return {
        words: credit(t, result),
        buttons: [{ label: t("translation.showOriginal"), onPress: showOriginal }],
      };
    case "needsConnection":
      return { words: t("translation.pack.connect"), buttons: [retry, cancel] };
    case "failed": {
      const link = { label: t("translation.anotherWay"), onPress: () => offerLink(post.text) };
      return {
        words: t(`translation.errors.${error.code}`, { defaultValue: errorText(t, error) }),
        buttons: [
          error.code !== "language_unsupported" && retry,
          offerLink && !error.unanswered && link,
          cancel,
        ].filter(Boolean),
      };
    }
    default:
      return { buttons: [{ icon: "language", label: t("translation.translate"), onPress: start }] };
  }
}

/**
 * Goes below a post's text: how its `translation` stands, and what can be done next. `actions` are
 * those of useTranslateActions.
 */
export default function TranslationLine({
  post,
  translation,
  actions,
  tone = bubbleTone(),
  style,
}) {
  const { t } = useTranslation();
  const { busy, words, buttons } = describe(t, post, translation, actions);
  useAnnouncement(words);

  return (
    <View style={[styles.line, style]}>
      {words && (
        <View style={styles.status}>
          {busy && <Spinner aria-hidden color={tone.soft} />}
          <Text role="status" variant="small" color={tone.soft} style={styles.words}>
            {words}
          </Text>
        </View>
      )}
      <View style={styles.line}>
        {/* Keyed by place, so that the keyboard's focus stays as one button becomes the next. */}
        {buttons.map((button, index) => (
          <TextAction key={index} color={tone.ink} {...button} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.md,
    maxWidth: "100%",
  },
  status: { flexDirection: "row", alignItems: "center", gap: space.xs, maxWidth: "100%" },
  words: { flexShrink: 1 },
});
