import { useNavigation } from "@react-navigation/native";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { useDialogs } from "../context/DialogContext";
import { serverLink } from "../services/api/serverLink";
import { shareLink } from "../services/shareLink";
import { campsiteName } from "../utils/campsiteName";
import { coordinates } from "../utils/format";

const SITE_ZOOM = 16;

export default function useCampsiteActions(site) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const navigation = useNavigation();

  async function copy(text, message) {
    if (await setStringAsync(text)) toast(message);
  }

  // A tablet cannot dial, but its owner still wants the number.
  const open = (url, text) =>
    Linking.openURL(url).catch(() => copy(text, t("campsite.cannotOpen")));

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
