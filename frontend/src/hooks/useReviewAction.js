import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import useAccount from "./useAccount";

/** The action that opens the Review Editor, or null for an owner, who cannot review their own site. */
export default function useReviewAction(site, mine) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const onPress = () => navigation.navigate("ReviewEditor", { campsiteId: site.id });
  if (!mine && site.ownerUserIds?.includes(user?.id)) return null;
  return { label: t(mine ? "reviews.edit" : "reviews.add"), icon: "pen", onPress };
}
