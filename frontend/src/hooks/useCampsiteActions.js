import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../context/DialogContext";
import { serverLink } from "../services/api/serverLink";
import { shareLink } from "../services/shareLink";
import { campsiteName } from "../utils/campsiteName";
import { coordinates } from "../utils/format";
import useOpenOrCopy from "./useOpenOrCopy";

const SITE_ZOOM = 16;

export default function useCampsiteActions(site) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const navigation = useNavigation();
  const { open, copy } = useOpenOrCopy();

  return {
    call: () => open(`tel:${site.phone.replace(/[^+\d]/g, "")}`, site.phone),
    openWebsite: () => open(site.website, site.website),
    copyPosition: () => copy(coordinates(site), t("ui.copied")),

    showOnMap() {
      const params = { lat: site.lat, lon: site.lon, zoom: SITE_ZOOM, site: site.id };
      navigation.popTo("Tabs", { screen: "Explore", params });
    },

    async share() {
      const { copied } = await shareLink({
        title: campsiteName(t, site),
        url: serverLink(`/campsites/${site.id}`),
      });
      if (copied) toast(t("ui.linkCopied"));
    },
  };
}
