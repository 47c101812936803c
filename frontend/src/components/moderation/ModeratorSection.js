import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useIsModerator from "../../hooks/useIsModerator";
import { useOwners } from "../../hooks/useModerationLists";
import useModeratorTools from "../../hooks/useModeratorTools";
import { space } from "../../theme/tokens";
import PersonLine from "../safety/PersonLine";
import Button from "../ui/Button";
import Card from "../ui/Card";
import LoadFailure from "../ui/LoadFailure";
import MenuRow from "../ui/MenuRow";
import Notice from "../ui/Notice";
import Section from "../ui/Section";
import Spinner from "../ui/Spinner";
import NeedsConnection from "./NeedsConnection";

/** A moderator's tools for `site`. Anyone else sees nothing. */
export default function ModeratorSection({ site }) {
  return useIsModerator() ? <Tools site={site} /> : null;
}

/** For the top of a campsite that is hidden, which only a moderator can open. */
export function HiddenCampsiteNotice({ site }) {
  const { t } = useTranslation();
  if (site.status !== "hidden") return null;
  return <Notice tone="warning" icon="eye-slash" text={t("moderation.hideCampsiteEffect")} />;
}

function Tools({ site }) {
  const { t } = useTranslation();
  const { hideCampsite, showCampsite } = useModeratorTools();
  const owners = useOwners(site);
  const hidden = site.status === "hidden";
  const { label, ...visibility } = (hidden ? showCampsite : hideCampsite)(site);

  return (
    <Section title={t("moderation.title")}>
      <NeedsConnection />
      <Card rows>
        <MenuRow
          title={label}
          danger={!hidden}
          trailing={visibility.busy && <Spinner />}
          {...visibility}
        />
        {owners.data?.items.map((owner) => (
          <Owner key={owner.id} site={site} owner={owner} />
        ))}
      </Card>
      {owners.isError && !visibility.disabled && (
        <LoadFailure inline error={owners.error} onRetry={owners.refetch} />
      )}
    </Section>
  );
}

function Owner({ site, owner }) {
  const { t } = useTranslation();
  const { removeOwner } = useModeratorTools();
  return (
    <PersonLine person={owner} detail={t("reviews.owner")} style={styles.owner}>
      <Button compact variant="danger" {...removeOwner(site, owner)} />
    </PersonLine>
  );
}

const styles = StyleSheet.create({
  owner: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
