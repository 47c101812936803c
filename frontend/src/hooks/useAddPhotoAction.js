import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

export default function useAddPhotoAction({ id: campsiteId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = () => navigation.navigate("PhotoUpload", { campsiteId });
  return { label: t("photos.add"), icon: "camera", onPress };
}
