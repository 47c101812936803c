import { useTranslation } from "react-i18next";

import useOpenOrCopy from "../../hooks/useOpenOrCopy";
import useServerConfig from "../../hooks/useServerConfig";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import MenuRow from "../ui/MenuRow";

export default function ContactCard() {
  const { t } = useTranslation();
  const { open } = useOpenOrCopy();
  const address = useServerConfig()?.contactEmail;
  if (!address) return null;
  return (
    <Card rows>
      <MenuRow
        role="link"
        icon="envelope"
        title={t("help.contact")}
        subtitle={address}
        trailing={<Icon name="arrow-up-right-from-square" size={13} color="textSoft" />}
        onPress={() => open(`mailto:${address}`, address)}
      />
    </Card>
  );
}
