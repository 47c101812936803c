import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useAccount from "../../hooks/useAccount";
import { themed } from "../../theme/themed";
import { radius, space } from "../../theme/tokens";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Monogram from "../ui/Monogram";
import WrittenPost from "./WrittenPost";

export default function ReviewCard({ site, review }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { user } = useAccount();
  const { id: reviewId, author, reply } = review;
  const mayReply = !reply && site.ownerUserIds?.includes(user?.id) && review.userId !== user.id;

  return (
    <Card role="article">
      <WrittenPost
        site={site}
        type="review"
        post={review}
        title={author.displayName}
        picture={<Monogram name={author.displayName} />}
      />
      {reply && (
        <View style={styles.reply}>
          <WrittenPost site={site} type="reply" post={reply} title={t("reviews.reply.fromOwner")} />
        </View>
      )}
      {mayReply && (
        <Button
          compact
          variant="secondary"
          icon="reply"
          label={t("reviews.reply.add")}
          onPress={() => navigation.navigate("ReplyEditor", { campsiteId: site.id, reviewId })}
          style={styles.answer}
        />
      )}
    </Card>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    reply: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.background },
    answer: { alignSelf: "flex-start" },
  }),
);
