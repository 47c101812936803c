import { readableAddress } from "@campfern/common/mailAddress";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";
import Monogram from "../ui/Monogram";
import RoundButton from "../ui/RoundButton";
import Tag from "../ui/Tag";
import Text from "../ui/Text";

export default function AccountSummary({ user, isPlus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changeName = () => navigation.navigate("DisplayName");

  return (
    <View style={styles.summary}>
      <Monogram name={user.displayName} size={60} />
      <View style={styles.words}>
        <Text variant="title" color="onBrand" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="small" color="onBrandSoft" numberOfLines={1}>
          {readableAddress(user.email)}
        </Text>
        {isPlus && (
          <View style={styles.tags}>
            <Tag tone="accent" icon="crown" label={t("profile.plus")} />
          </View>
        )}
      </View>
      <RoundButton
        icon="pen"
        variant="onBrand"
        label={t("profile.changeName")}
        onPress={changeName}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.xxs,
    paddingTop: 0,
  },
  words: { flex: 1 },
  tags: { flexDirection: "row", marginTop: space.xxs },
});
