import { PHOTO_LIMITS } from "@campfern/common/community";
import { useEffect } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useAnnouncement from "../../hooks/useAnnouncement";
import usePhotoPicker from "../../hooks/usePhotoPicker";
import { space } from "../../theme/tokens";
import { errorText } from "../../utils/errorText";
import Field from "../form/Field";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import ChosenPhotos from "./ChosenPhotos";

const SOURCE_ICONS = { camera: "camera", library: "images" };

/**
 * A field that holds a list of kept photos. With a `limit` of one, a new photo replaces the last.
 * `onBusyChange` tells the form to wait, while photos are being compressed.
 */
export default function PhotoField({
  form,
  name,
  label,
  hint,
  limit = PHOTO_LIMITS.perUpload,
  onBusyChange,
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const photos = field.value ?? [];
  const single = limit === 1;
  const room = single ? 1 : limit - photos.length;
  const { pick, preparing, cut, failure } = usePhotoPicker({
    room,
    onPhoto: (photo) => field.onChange(single ? [photo] : [...form.getValues(name), photo]),
  });
  const busy = preparing > 0;
  const fullNotice = room === 0 && t(cut ? "photos.leftOut" : "photos.full");

  useAnnouncement(fullNotice);
  useEffect(() => {
    onBusyChange?.(busy);
  }, [busy, onBusyChange]);

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <View style={styles.parts}>
        {(photos.length > 0 || busy) && (
          <ChosenPhotos
            photos={photos}
            preparing={preparing}
            onRemove={({ id }) => field.onChange(photos.filter((photo) => photo.id !== id))}
          />
        )}
        {failure && <Notice tone="danger" text={errorText(t, failure)} />}
        {fullNotice ? (
          <Notice tone={cut ? "warning" : "accent"} text={fullNotice} />
        ) : (
          <View style={styles.sources}>
            {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
              <Button
                key={source}
                compact
                variant="secondary"
                icon={icon}
                label={t(`photos.sources.${source}`)}
                disabled={busy}
                onPress={() => pick(source)}
                style={styles.source}
              />
            ))}
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.sm },
  sources: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  source: { flexGrow: 1, maxWidth: "100%" },
});
