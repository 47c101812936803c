import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import useModeratorTools from "../../hooks/useModeratorTools";
import { space } from "../../theme/tokens";
import { campsiteName } from "../../utils/campsiteName";
import { dotted } from "../../utils/format";
import FactChanges from "../proposals/FactChanges";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import Tag from "../ui/Tag";
import Text from "../ui/Text";
import CampsiteLink from "./CampsiteLink";
import CardHeading from "./CardHeading";
import Inset from "./Inset";
import PostContent from "./PostContent";

const REJECTED = { icon: "xmark", tone: "neutral" };

const LOOKS = {
  campsite_edited: { icon: "pen" },
  edit_reverted: { icon: "rotate-left" },
  campsite_hidden: { icon: "eye-slash", tone: "danger" },
  campsite_shown: { icon: "eye", tone: "success" },
  content_hidden: { icon: "eye-slash", tone: "danger" },
  content_restored: { icon: "eye", tone: "success" },
  reports_dismissed: { icon: "flag", tone: "neutral" },
  user_suspended: { icon: "ban", tone: "danger" },
  user_unsuspended: { icon: "user-check", tone: "success" },
  owner_removed: { icon: "key", tone: "danger" },
  owner_restored: { icon: "key", tone: "success" },
  suggestion_approved: { icon: "location-dot", tone: "success" },
  correction_applied: { icon: "check", tone: "success" },
  claim_approved: { icon: "key", tone: "success" },
  suggestion_rejected: REJECTED,
  correction_rejected: REJECTED,
  claim_rejected: REJECTED,
};

/** The server logs hiding a campsite as an edit of its status. */
function asShown({ action, changes }) {
  if (changes?.length !== 1 || changes[0].field !== "status") return { action, changes };
  return { action: changes[0].to === "hidden" ? "campsite_hidden" : "campsite_shown" };
}

export default function AuditEntry({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { undo } = useModeratorTools();
  const { actor, user, campers, campsite, post, note, createdAt } = entry;
  const { action, changes } = asShown(entry);
  const name = actor?.displayName ?? t("moderation.deletedAccount");
  const concerned = campers ? t("answers.disagree", { count: campers }) : user?.displayName;

  return (
    <Card role="article">
      <CardHeading
        {...LOOKS[action]}
        title={t(`moderation.actions.${action}`)}
        subtitle={dotted(concerned, campsite ? campsiteName(t, campsite) : entry.name)}
      >
        <CampsiteLink site={campsite} />
      </CardHeading>
      {post && (
        <Inset>
          <PostContent post={post} />
        </Inset>
      )}
      {changes && (
        <Inset>
          <FactChanges changes={changes} />
        </Inset>
      )}
      {note && <Notice tone="neutral" icon="envelope" text={note} />}
      <View style={styles.foot}>
        <View style={styles.byline}>
          <Text variant="smallStrong">{t("moderation.by", { name })}</Text>
          <Text variant="small" color="textSoft">
            {dotted(format.date(createdAt), format.time(createdAt))}
          </Text>
        </View>
        {entry.undoneAt && (
          <Tag icon="rotate-left" label={t("moderation.undone")} style={styles.undone} />
        )}
        {entry.canUndo && <Button compact variant="secondary" {...undo(entry)} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  foot: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.xs,
  },
  byline: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  undone: { alignSelf: "center" },
});
