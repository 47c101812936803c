import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { radius, space } from "../../theme/tokens";
import PhotoImage from "../photos/PhotoImage";
import Excerpt from "../posts/Excerpt";
import Card from "../ui/Card";
import PersonLine from "./PersonLine";

/** Enough of a `post` by `person` to be sure that it is the right one. */
export default function PostExcerpt({ person, post }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <PersonLine person={person}>
        {post?.thumbnailUrl && (
          <PhotoImage thumbnail photo={post} label={t("photos.photo")} style={styles.photo} />
        )}
      </PersonLine>
      <Excerpt text={post?.text} lang={post?.language} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  photo: { width: 72, height: 72, borderRadius: radius.sm },
});
