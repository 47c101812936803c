import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useTextTranslation from "../../hooks/useTextTranslation";
import useTranslateActions from "../../hooks/useTranslateActions";
import { space } from "../../theme/tokens";
import { textDirection } from "../../utils/textDirection";
import Text from "../ui/Text";
import TranslationLine from "./TranslationLine";

/** A post's text, then `children`, then Translate if it is not in the reader's language. */
export default function TranslatableText({ post, children, ...props }) {
  const { i18n } = useTranslation();
  const translation = useTextTranslation(post);
  const isForeign = Boolean(post.language) && post.language !== i18n.language;
  return (
    <>
      <Text lang={translation.language} dir={textDirection(translation.text)} {...props}>
        {translation.text}
      </Text>
      {children}
      {isForeign && (
        <Controls
          post={post}
          translation={translation}
          style={[styles.line, children && styles.apart]}
        />
      )}
    </>
  );
}

function Controls(props) {
  const actions = useTranslateActions();
  return <TranslationLine actions={actions} {...props} />;
}

const styles = StyleSheet.create({
  line: { marginTop: -space.xxs, marginBottom: -space.xs },
  apart: { marginTop: space.xxs },
});
