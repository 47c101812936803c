import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import usePostActions from "../../hooks/usePostActions";
import useWideScreen from "../../hooks/useWideScreen";
import { space } from "../../theme/tokens";
import { dotted } from "../../utils/format";
import PendingMark from "../outbox/PendingMark";
import HiddenTag from "../posts/HiddenTag";
import PostMenu from "../posts/PostMenu";
import TranslatableText from "../translation/TranslatableText";
import Button from "../ui/Button";
import Stars from "../ui/Stars";
import Tag from "../ui/Tag";
import Text from "../ui/Text";

const FOLDED_LINES = 6;

/** A guess, with lines to spare so that unfolding always shows more. */
function isLong(text, wide) {
  const linesOf = (paragraph) => Math.ceil(paragraph.length / (wide ? 90 : 50)) || 1;
  const lines = text.split("\n").reduce((sum, paragraph) => sum + linesOf(paragraph), 0);
  return lines > FOLDED_LINES + 1;
}

/** A review or a reply, by its `type`: who wrote it and when, its menu, and its text. */
export default function WrittenPost({ site, type, post, title, picture }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWideScreen();
  const actions = usePostActions(site, type, post);
  const [unfolded, setUnfolded] = useState(false);
  const folded = !unfolded && isLong(post.text, wide);

  return (
    <View style={styles.post}>
      <View style={styles.head}>
        {picture}
        <View style={styles.byline}>
          <View style={styles.line}>
            <Text variant="strong" style={styles.title}>
              {title}
            </Text>
            {post.byOwner && <Tag tone="accent" icon="key" label={t("reviews.owner")} />}
          </View>
          <View style={styles.line}>
            {post.rating && <Stars value={post.rating} size={12} />}
            <Text variant="small" color="textSoft">
              {dotted(format.date(post.createdAt), post.editedAt && t("reviews.edited"))}
            </Text>
          </View>
        </View>
        <PostMenu post={post} actions={actions} style={styles.menu} />
      </View>
      <HiddenTag post={post} />
      <TranslatableText
        post={post}
        selectable={!folded}
        numberOfLines={folded ? FOLDED_LINES : undefined}
      >
        {folded && (
          <Button
            compact
            variant="quiet"
            label={t("reviews.readMore")}
            onPress={() => setUnfolded(true)}
            style={styles.more}
          />
        )}
      </TranslatableText>
      <PendingMark row={post.row} />
    </View>
  );
}

const styles = StyleSheet.create({
  post: { gap: space.xs },
  head: { flexDirection: "row", alignItems: "center", gap: space.sm },
  byline: { flex: 1 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.xs },
  title: { flexShrink: 1, maxWidth: "100%" },
  menu: { alignSelf: "flex-start", marginHorizontal: -space.xs },
  more: { alignSelf: "flex-start", marginVertical: -space.sm, paddingHorizontal: 0 },
});
