import { readableAddress } from "@campfern/common/mailAddress";
import { useTranslation } from "react-i18next";

import Page from "../../components/layout/Page";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import Notice from "../../components/ui/Notice";
import Row from "../../components/ui/Row";
import Section from "../../components/ui/Section";
import useAccount from "../../hooks/useAccount";
import useAccountDeletion from "../../hooks/useAccountDeletion";
import { errorText } from "../../utils/errorText";

const WHAT_GOES = { account: "user", posts: "comment", saved: "heart", claims: "key" };

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { user, isPlus } = useAccount();
  const { askFirst, busy, error } = useAccountDeletion();
  const title = t("settings.delete.title");

  const footer = (
    <>
      {error && <Notice tone="danger" text={errorText(t, error)} />}
      <Button variant="danger" icon="trash" label={title} busy={busy} onPress={askFirst} />
    </>
  );

  return (
    <Page title={title} subtitle={readableAddress(user.email)} footer={footer}>
      {isPlus && <Notice tone="warning" icon="crown" text={t("settings.delete.plus")} />}
      <Section title={t("settings.delete.whatGoes")}>
        <Card rows>
          {Object.entries(WHAT_GOES).map(([part, icon]) => (
            <Row key={part} icon={icon} title={t(`settings.delete.goes.${part}`)} />
          ))}
        </Card>
      </Section>
      <Notice tone="neutral" icon="location-dot" text={t("settings.delete.stays")} />
    </Page>
  );
}
