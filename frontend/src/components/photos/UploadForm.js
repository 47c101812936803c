import { chosenPhotos } from "@campfern/common/schemas/posts";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useDraftForm from "../../hooks/useDraftForm";
import usePosting from "../../hooks/usePosting";
import SubmitButton from "../form/SubmitButton";
import Page from "../layout/Page";
import BlankState from "../ui/BlankState";
import PhotoField from "./PhotoField";

export default function UploadForm({ site, onQueued, ...heading }) {
  const { t } = useTranslation();
  const { addPhotos } = usePosting(site);
  const [preparing, setPreparing] = useState(false);
  const form = useDraftForm(chosenPhotos, {
    draftName: `photos.${site.id}`,
    defaultValues: { photos: [] },
    onSubmit: ({ photos }) => addPhotos(photos).then(() => photos),
    onSent: onQueued,
  });
  const chosen = useWatch({ control: form.control, name: "photos" });

  return (
    <Page
      {...heading}
      footer={<SubmitButton form={form} label={t("photos.upload")} disabled={preparing} />}
    >
      {chosen.length === 0 && !preparing && (
        <BlankState
          icon="camera"
          title={t("photos.choose")}
          text={t("photos.invitation")}
          style={styles.invitation}
        />
      )}
      <PhotoField
        form={form}
        name="photos"
        hint={t("photos.privacy")}
        onBusyChange={setPreparing}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  invitation: { flexGrow: 0 },
});
