import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import useAccount from "../../hooks/useAccount";
import Card from "../ui/Card";
import MenuRow from "../ui/MenuRow";
import Section from "../ui/Section";

export default function MenuSection({ title, rows }) {
  const { t } = useTranslation();
  const account = useAccount();
  const shown = rows.flatMap(({ shownTo = () => true, Row = ScreenRow, ...row }, index) =>
    shownTo(account) ? <Row key={index} {...row} /> : [],
  );

  if (shown.length === 0) return null;
  return (
    <Section title={t(title)}>
      <Card rows>{shown}</Card>
    </Section>
  );
}

function ScreenRow({ icon, title, screen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <MenuRow icon={icon} title={t(title)} onPress={() => navigation.navigate(screen)} />;
}
