import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useCampsiteActions from "../../hooks/useCampsiteActions";
import { space } from "../../theme/tokens";
import { campsiteName } from "../../utils/campsiteName";
import { dotted, leftToRight } from "../../utils/format";
import FactRow from "../campsite/detail/FactRow";
import MenuRow from "../ui/MenuRow";
import Section from "../ui/Section";
import CampsiteLink from "./CampsiteLink";
import CardHeading from "./CardHeading";
import FromAuthor from "./FromAuthor";
import PhotoToCheck from "./PhotoToCheck";
import UserNote from "./UserNote";

export default function ClaimItem({ item }) {
  const { t } = useTranslation();
  const { campsite, owners } = item;
  const { phone, website } = campsite;
  const { call, openWebsite } = useCampsiteActions(campsite);
  const contact = { role: "link", style: styles.row };

  return (
    <>
      <CardHeading icon="key" title={campsiteName(t, campsite)} subtitle={campsite.nearTown}>
        <CampsiteLink site={campsite} />
      </CardHeading>
      <FromAuthor item={item} detail={t(`claim.roles.${item.role}`)}>
        <UserNote of={item} />
        <PhotoToCheck photo={item.evidencePhoto} label={t("claim.photo")} />
      </FromAuthor>
      <Section title={t("moderation.onRecord")} style={styles.record}>
        <FactRow
          fact="phone"
          text={phone && leftToRight(phone)}
          onPress={phone && call}
          {...contact}
        />
        <FactRow
          fact="website"
          text={website?.replace(/^https?:\/\//, "")}
          onPress={website && openWebsite}
          {...contact}
        />
        {owners.length > 0 && (
          <MenuRow
            icon="key"
            overline={t("reviews.owner")}
            title={dotted(...owners.map(({ displayName }) => displayName))}
            style={styles.row}
          />
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  record: { gap: space.xxs },
  row: { paddingHorizontal: 0, paddingVertical: 0 },
});
