import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import { countryName } from "../../i18n/countries";
import { themed } from "../../theme/themed";
import { space } from "../../theme/tokens";
import { campsiteName } from "../../utils/campsiteName";
import { dotted } from "../../utils/format";
import HiddenTag from "../posts/HiddenTag";
import Text from "../ui/Text";
import CampsiteLink from "./CampsiteLink";
import CardHeading from "./CardHeading";
import FromAuthor from "./FromAuthor";
import PostContent from "./PostContent";
import ReportList from "./ReportList";

const TARGETS = {
  review: { icon: "star", name: "moderation.review" },
  reply: { icon: "reply", name: "reviews.reply.fromOwner" },
  photo: { icon: "camera", name: "photos.photo" },
  message: { icon: "comment", name: "chat.message" },
  user: { icon: "user", name: "moderation.user" },
};

export default function ReportItem({ item }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { targetType, author, post, answered, recentPosts, campsite, reports } = item;
  const room = post?.country && dotted(t("chat.title"), countryName(post.country, i18n.language));
  const joined = t("moderation.joined", { date: format.date(author.createdAt) });

  return (
    <>
      <CardHeading
        icon={TARGETS[targetType].icon}
        title={t(TARGETS[targetType].name)}
        subtitle={campsite ? campsiteName(t, campsite) : room}
      >
        <CampsiteLink site={campsite} />
      </CardHeading>
      {post ? (
        <FromAuthor
          item={item}
          sentAt={post.createdAt}
          detail={post.editedAt && t("reviews.edited")}
        >
          <PostContent post={post} />
          <HiddenTag post={post} />
          {answered && <OtherPost label={t("moderation.inReplyTo")} post={answered} />}
        </FromAuthor>
      ) : (
        <FromAuthor item={item} sentAt={null} detail={joined}>
          {recentPosts?.map((recent) => (
            <OtherPost
              key={recent.type + recent.id}
              label={dotted(t(TARGETS[recent.type].name), format.ago(recent.createdAt))}
              post={recent}
            />
          ))}
        </FromAuthor>
      )}
      <ReportList reports={reports} />
    </>
  );
}

function OtherPost({ label, post }) {
  return (
    <View style={useStyles().other}>
      <Text variant="caption" color="textSoft">
        {label}
      </Text>
      <PostContent post={post} />
      <HiddenTag post={post} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    other: {
      gap: space.xxs,
      paddingTop: space.xs,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  }),
);
