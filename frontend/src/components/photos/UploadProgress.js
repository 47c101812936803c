import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDialogs } from "../../context/DialogContext";
import useCampsitePhotos from "../../hooks/useCampsitePhotos";
import { radius, space } from "../../theme/tokens";
import Page from "../layout/Page";
import PendingMark from "../outbox/PendingMark";
import RefusedNotice from "../outbox/RefusedNotice";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import Tag from "../ui/Tag";
import PhotoImage from "./PhotoImage";
import UploadMeter from "./UploadMeter";

/** Follows the `queued` photos, and goes back by itself when the last has been sent. */
export default function UploadProgress({ site, queued, ...heading }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { photos } = useCampsitePhotos(site.id);
  // One that has been discarded is no longer among the campsite's photos.
  const uploads = queued.flatMap((kept) => {
    const photo = photos.find(({ id }) => id === kept.id);
    return photo ? { kept, row: photo.row?.state === "sent" ? null : photo.row } : [];
  });
  const ended = uploads.every(({ row }) => !row);

  const leave = useEffectEvent(() => {
    if (uploads.length > 0) toast(t("photos.thanks"));
    navigation.goBack();
  });
  useEffect(() => {
    if (ended && focused) leave();
  }, [ended, focused]);

  return (
    <Page {...heading} footer={<Button label={t("ui.done")} onPress={() => navigation.goBack()} />}>
      <Notice text={t("photos.carriesOn")} />
      <Card rows>
        {uploads.map((upload) => (
          <Upload key={upload.kept.id} {...upload} />
        ))}
      </Card>
    </Page>
  );
}

function Upload({ kept, row }) {
  const { t } = useTranslation();
  return (
    <View style={styles.upload}>
      <View style={styles.line}>
        <PhotoImage photo={kept} style={styles.photo} />
        <View style={styles.state}>
          {row ? (
            <>
              <PendingMark brief row={row} />
              {!row.refusal && <UploadMeter row={row} />}
            </>
          ) : (
            <Tag tone="success" icon="check" label={t("photos.uploaded")} />
          )}
        </View>
      </View>
      {row?.refusal && <RefusedNotice row={row} />}
    </View>
  );
}

const styles = StyleSheet.create({
  upload: { gap: space.sm, padding: space.sm },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  photo: { width: 64, height: 64, borderRadius: radius.sm },
  state: { flex: 1, gap: space.xs, paddingEnd: space.xxs },
});
