import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import useAnnouncement from "../../hooks/useAnnouncement";
import useFormat from "../../hooks/useFormat";
import useNearbyCampsites from "../../hooks/useNearbyCampsites";
import { campsiteName } from "../../utils/campsiteName";
import Notice from "../ui/Notice";

/** A large campsite's gate can be this far from its pin. */
const CLOSE_BY_M = 400;

/** Points to a campsite that a pin at `position` may be doubling. A `brief` one has no link. */
export default function NearbyWarning({ position, brief, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [site] = useNearbyCampsites(position);
  const text =
    site?.distanceM <= CLOSE_BY_M &&
    t("suggest.nearby", { name: campsiteName(t, site), distance: format.distance(site.distanceM) });
  useAnnouncement(text);
  if (!text) return null;

  const open = () => navigation.navigate("Campsite", { id: site.id });
  const action = { label: t("explore.preview.open"), onPress: open };
  return <Notice tone="warning" text={text} action={!brief && action} style={style} />;
}
