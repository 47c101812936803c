import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { useDialogs } from "../context/DialogContext";
import { photoFiles } from "../database/photoFiles";
import { holdPhotos } from "../services/photos/keptPhotos";
import { PHOTO_SOURCES } from "../services/photos/picking";
import { preparePhoto } from "../services/photos/preparePhoto";
import useAccount from "./useAccount";

/**
 * `pick("camera" or "library")` hands up to `room` kept photos to `onPhoto`, one at a time.
 * `preparing` counts those still to come, `cut` says that more were chosen than there was room for,
 * and `failure` is why one was left out.
 */
export default function usePhotoPicker({ room, onPhoto }) {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const userId = useAccount().user.id;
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

  async function prepare(assets) {
    // The screen may close meanwhile.
    const release = holdPhotos(userId);
    const taken = assets.slice(0, room);
    setCut(assets.length > room);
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
      const { denied, assets } = await PHOTO_SOURCES[source](room);
      if (denied) await pointToSettings();
      else if (assets) await prepare(assets);
    } catch (error) {
      setFailure(error);
    }
  }

  return { pick, preparing, cut, failure };
}
