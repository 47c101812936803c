import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Page from "../../components/layout/Page";
import PendingMark from "../../components/outbox/PendingMark";
import PersonLine from "../../components/safety/PersonLine";
import BlankState from "../../components/ui/BlankState";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import Notice from "../../components/ui/Notice";
import PagedList from "../../components/ui/PagedList";
import { useDialogs } from "../../context/DialogContext";
import useBlockedPeople from "../../hooks/useBlockedPeople";
import { unblock } from "../../services/blocking";
import { space } from "../../theme/tokens";
import { errorText } from "../../utils/errorText";

export default function BlockedUsersScreen() {
  const { t } = useTranslation();
  const { query, people } = useBlockedPeople();
  return (
    <Page title={t("report.blockedUsers")} scroll={false}>
      <PagedList
        query={query}
        data={people}
        renderItem={({ item }) => <BlockedPerson person={item} />}
        ListHeaderComponent={
          people.length > 0 ? <Notice text={t("report.blockEffect")} style={styles.effect} /> : null
        }
        empty={
          <BlankState
            icon="user-slash"
            title={t("report.noBlocks")}
            text={t("report.howToBlock")}
          />
        }
      />
    </Page>
  );
}

function BlockedPerson({ person }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const letBackIn = () =>
    unblock(person).then(
      () => toast(t("report.unblocked", { name: person.displayName })),
      (error) => toast(errorText(t, error)),
    );

  return (
    <Card role="group" aria-label={person.displayName}>
      <PersonLine person={person} mark={<PendingMark brief row={person.row} />}>
        <Button compact variant="secondary" label={t("report.unblock")} onPress={letBackIn} />
      </PersonLine>
    </Card>
  );
}

const styles = StyleSheet.create({
  effect: { marginBottom: space.sm },
});
