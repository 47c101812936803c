import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Badge from "../ui/Badge";
import Icon from "../ui/Icon";
import MenuRow from "../ui/MenuRow";

const useNoBadge = () => 0;

/** A row that opens `screen`. Its `title` is a text key, and a `useBadge` hook gives its count. */
export default function ScreenRow({ title, screen, useBadge = useNoBadge, ...row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useBadge();
  return (
    <MenuRow
      {...row}
      title={t(title)}
      onPress={() => navigation.navigate(screen)}
      trailing={
        <>
          <Badge count={count} variant="smallStrong" style={styles.badge} />
          <Icon name="chevron-right" size={13} color="textSoft" />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 24 },
});
