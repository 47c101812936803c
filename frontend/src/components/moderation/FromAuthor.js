import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useFormat from "../../hooks/useFormat";
import useModeratorTools from "../../hooks/useModeratorTools";
import { space } from "../../theme/tokens";
import { dotted } from "../../utils/format";
import PostMenu from "../posts/PostMenu";
import PersonLine from "../safety/PersonLine";
import Tag from "../ui/Tag";
import Inset from "./Inset";

/** A queue item's author and when it was `sentAt`, over what they sent. Their menu suspends them. */
export default function FromAuthor({ item, detail, sentAt = item.createdAt, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { author } = item;
  const suspension = useModeratorTools().suspend(author);
  const canSuspend = !author.suspendedAt && author.role !== "moderator";
  const actions = canSuspend ? [{ ...suspension, variant: "danger" }] : [];

  return (
    <Inset>
      <PersonLine
        person={author}
        detail={dotted(detail, sentAt && format.ago(sentAt))}
        mark={
          author.suspendedAt && <Tag tone="danger" icon="ban" label={t("moderation.suspended")} />
        }
      >
        <PostMenu post={item} actions={actions} busy={suspension.busy} style={styles.menu} />
      </PersonLine>
      {children}
    </Inset>
  );
}

const styles = StyleSheet.create({
  menu: { marginHorizontal: -space.xs },
});
