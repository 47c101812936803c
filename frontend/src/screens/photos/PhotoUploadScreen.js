import { useState } from "react";
import { useTranslation } from "react-i18next";

import UploadForm from "../../components/photos/UploadForm";
import UploadProgress from "../../components/photos/UploadProgress";
import useCampsiteOrId from "../../hooks/useCampsiteOrId";
import { campsiteName } from "../../utils/campsiteName";

export default function PhotoUploadScreen({ route }) {
  const { t } = useTranslation();
  const site = useCampsiteOrId(route.params.campsiteId);
  const [queued, setQueued] = useState(null);
  const heading = { title: t("photos.add"), subtitle: campsiteName(t, site) };

  if (queued) return <UploadProgress {...heading} site={site} queued={queued} />;
  return <UploadForm {...heading} site={site} onQueued={setQueued} />;
}
