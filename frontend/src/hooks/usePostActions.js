import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import useAccount from "./useAccount";
import usePosting from "./usePosting";
import useSafetyActions from "./useSafetyActions";

const EDITORS = {
  review: { screen: "ReviewEditor", label: "reviews.edit" },
  reply: { screen: "ReplyEditor", label: "reviews.reply.edit" },
};

/** What the reader can do with a `post` of `site`, whose `type` is review, reply or photo. */
export default function usePostActions(site, type, post) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const { deletion } = usePosting(site);
  const { forPost, forPerson } = useSafetyActions();
  if (post.userId !== user?.id) return [...forPost(type, post), ...forPerson(post.author)];

  const editor = EDITORS[type];
  const edit = editor && {
    label: t(editor.label),
    icon: "pen",
    onPress: () =>
      navigation.navigate(editor.screen, {
        campsiteId: site.id,
        ...(post.reviewId && { reviewId: post.reviewId }),
      }),
  };
  return [edit, deletion(type, post)].filter(Boolean);
}
