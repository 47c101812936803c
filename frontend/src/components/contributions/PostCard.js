import { StyleSheet } from "react-native";

import useAccount from "../../hooks/useAccount";
import usePostActions from "../../hooks/usePostActions";
import { space } from "../../theme/tokens";
import { CONTRIBUTION_LISTS, siteOf } from "../../utils/contributions";
import RefusedNotice from "../outbox/RefusedNotice";
import PhotoTile from "../photos/PhotoTile";
import Excerpt from "../posts/Excerpt";
import PostMenu from "../posts/PostMenu";
import PostStatus from "../posts/PostStatus";
import Stars from "../ui/Stars";
import ContributionCard from "./ContributionCard";

/** One of the user's own reviews or photos. */
export default function PostCard({ list, item }) {
  const { postType } = CONTRIBUTION_LISTS[list];
  const post = { ...item, author: useAccount().user };
  const actions = usePostActions(siteOf(item), postType, post);

  return (
    <ContributionCard
      item={item}
      trailing={<PostMenu post={post} actions={actions} style={styles.menu} />}
    >
      {postType === "photo" ? (
        <>
          <PhotoTile photo={post} style={styles.photo} />
          {post.row?.refusal && <RefusedNotice row={post.row} />}
        </>
      ) : (
        <>
          <Stars value={post.rating} />
          <Excerpt text={post.text} lang={post.language} numberOfLines={6} />
          <PostStatus post={post} />
        </>
      )}
    </ContributionCard>
  );
}

const styles = StyleSheet.create({
  menu: { marginEnd: -space.xs },
  photo: { width: 192, minHeight: 128 },
});
