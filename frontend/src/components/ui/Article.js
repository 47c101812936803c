import { openBrowserAsync } from "expo-web-browser";
import { Platform, Text as InlineText, View } from "react-native";
import Markdown, { MarkdownIt } from "react-native-markdown-display";

import { themed } from "../../theme/themed";
import { space, type } from "../../theme/tokens";
import Card from "./Card";
import Text from "./Text";

// Quotation marks stay as each language wrote them, and an article fetches no pictures.
const parser = MarkdownIt().disable("image");

function headingRule(level) {
  return function heading(node, children, parents, styles) {
    return (
      <View
        key={node.key}
        accessible
        role="heading"
        aria-level={level}
        style={node.index > 0 && styles.headingGap}
      >
        {children}
      </View>
    );
  };
}

// A browser needs a real anchor, which the keyboard can follow.
const linkTo = (href) =>
  Platform.select({
    web: { href, hrefAttrs: { target: "_blank", rel: "noreferrer" } },
    default: { onPress: () => openBrowserAsync(href) },
  });

const rules = {
  heading2: headingRule(2),
  heading3: headingRule(3),
  textgroup: (node, children) => <Text key={node.key}>{children}</Text>,
  // Backticks mark a button's or screen's name. Unlike asterisks, they work with no space beside them.
  code_inline: (node, children, parents, styles) => (
    <InlineText key={node.key} style={styles.strong}>
      {node.content}
    </InlineText>
  ),
  link: (node, children) => (
    <InlineText key={node.key} role="link" {...linkTo(node.attributes.href)}>
      {children}
    </InlineText>
  ),
};

/** One of the app's own long texts, with headings from `##` down. Never give it what a user wrote. */
export default function Article({ markdown }) {
  const styles = useStyles();
  return (
    <Card>
      <Markdown markdownit={parser} rules={rules} style={styles}>
        {markdown}
      </Markdown>
    </Card>
  );
}

// Named after the Markdown elements. The library makes the style sheet.
const useStyles = themed((colors) => ({
  body: { ...type.body, color: colors.text, gap: space.xs, padding: space.xxs },
  heading2: { ...type.heading, fontSize: 19 },
  heading3: type.strong,
  headingGap: { marginTop: space.md },
  paragraph: { marginTop: 0, marginBottom: 0 },
  bullet_list: { gap: space.xxs },
  strong: { fontWeight: "600" },
  link: { color: colors.primary, fontWeight: "600" },
}));
