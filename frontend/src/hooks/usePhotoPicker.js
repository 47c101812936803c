import { useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { useDialogs } from "../context/DialogContext";
import { photoFiles } from "../database/photoFiles";
import { holdPhotos } from "../services/photos/keptPhotos";
import { whileNoted } from "../services/photos/openPick";
import { PHOTO_SOURCES, recoverPick } from "../services/photos/picking";
import { preparePhoto } from "../services/photos/preparePhoto";
import useAccount from "./useAccount";

/**
 * `pick("camera" or "library")` hands up to `room` kept photos to `onPhoto`, one at a time.
 * `preparing` counts those still to come, `cut` says that more were chosen than there was room for,
 * and `failure` is why one was left out. A pick that the system interrupted is finished when its
 * screen opens again.
 */
export default function usePhotoPicker({ room, onPhoto }) {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const userId = useAccount().user.id;
  const { name, params } = useRoute();
  const screen = [name, params];
  const [preparing, setPreparing] = useState(0);
  const [cut, setCut] = useState(false);
  const [failure, setFailure] = useState(null);

  useEffect(() => holdPhotos(userId), [userId]);

  async function pointToSettings() {
    const agreed = await confirm({
      title: t("photos.cameraOff.title"),
      text: t("photos.cameraOff.text"),
      confirmLabel: t("errors.location.openSettings"),
    });
    if (agreed) await Linking.openSettings();
  }

  async function prepare(assets, limit) {
    // The screen may close meanwhile.
    const release = holdPhotos(userId);
    const taken = assets.slice(0, limit);
    setCut(assets.length > limit);
    setPreparing(taken.length);
    // In turn, since each takes tens of megabytes while it is open.
    for (const asset of taken) {
      await preparePhoto(userId, asset).then(onPhoto, setFailure);
      setPreparing((count) => count - 1);
    }
    release();
    await Promise.allSettled(assets.map(async ({ uri }) => photoFiles.dropPicked(uri)));
  }

  async function pick(source) {
    setFailure(null);
    try {
      const launch = () => PHOTO_SOURCES[source](room);
      const { denied, assets } = await whileNoted(userId, { screen, source, room }, launch);
      if (denied) await pointToSettings();
      else if (assets) await prepare(assets, room);
    } catch (error) {
      setFailure(error);
    }
  }

  const finishInterrupted = useEffectEvent(() =>
    recoverPick(userId, screen).then(
      (found) => found && prepare(found.assets, found.room),
      setFailure,
    ),
  );
  useEffect(() => void finishInterrupted(), []);

  return { pick, preparing, cut, failure };
}
