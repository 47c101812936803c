import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import useOpenMessage from "../../hooks/useOpenMessage";
import { countryName } from "../../i18n/countries";
import { radius, space } from "../../theme/tokens";
import { campsiteName } from "../../utils/campsiteName";
import { dotted } from "../../utils/format";
import { describeEntry } from "../../utils/inboxEntries";
import ModeratorNote from "../contributions/ModeratorNote";
import PhotoImage from "../photos/PhotoImage";
import Excerpt from "../posts/Excerpt";
import Card from "../ui/Card";
import IconWell from "../ui/IconWell";
import Stars from "../ui/Stars";
import Tag from "../ui/Tag";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";

export default function InboxEntry({ entry }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const openMessage = useOpenMessage();
  const { icon, tone, title, screen, message } = describeEntry(entry);
  const { actor, campsite, post } = entry;

  const room = message && countryName(message.country, i18n.language);
  const place = campsite ? campsiteName(t, campsite) : (room ?? entry.name);

  const card = (
    <Card style={styles.card}>
      <IconWell icon={icon} tone={tone} />
      <View style={styles.body}>
        <View>
          <Text variant="strong">{t(title, { name: actor?.displayName })}</Text>
          <View style={styles.line}>
            <Text variant="small" color="textSoft" style={styles.words}>
              {dotted(place, format.ago(entry.createdAt))}
            </Text>
            {!entry.readAt && <Tag tone="accent" label={t("inbox.unread")} />}
          </View>
        </View>
        {post?.rating && <Stars value={post.rating} size={12} />}
        <Excerpt text={post?.text} lang={post?.language} />
        {post?.thumbnailUrl && (
          <PhotoImage thumbnail photo={post} label={t("photos.photo")} style={styles.photo} />
        )}
        <ModeratorNote note={entry.note} />
      </View>
    </Card>
  );

  if (!message && !screen) return card;
  const open = () => (message ? openMessage(message) : navigation.navigate(...screen));
  return <Tappable onPress={open}>{card}</Tappable>;
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  body: { flex: 1, gap: space.xs },
  line: { flexDirection: "row", alignItems: "center", gap: space.xs },
  words: { flex: 1 },
  photo: { width: 96, height: 72, borderRadius: radius.sm },
});
