import { useTranslation } from "react-i18next";

import useCampsiteActions from "../../../hooks/useCampsiteActions";
import { coordinates, leftToRight } from "../../../utils/format";
import Card from "../../ui/Card";
import Icon from "../../ui/Icon";
import MenuRow from "../../ui/MenuRow";
import Section from "../../ui/Section";
import FactRow from "./FactRow";

const domainOf = (website) => new URL(website).hostname.replace(/^www\./, "");

export default function ContactSection({ site }) {
  const { t } = useTranslation();
  const { call, openWebsite, copyPosition, showOnMap } = useCampsiteActions(site);
  return (
    <Section title={t("campsite.sections.contact")}>
      <Card rows>
        {site.phone ? (
          <FactRow fact="phone" role="link" text={leftToRight(site.phone)} onPress={call} />
        ) : null}
        {site.website ? (
          <FactRow
            fact="website"
            role="link"
            text={domainOf(site.website)}
            titleLines={1}
            onPress={openWebsite}
          />
        ) : null}
        <FactRow
          fact="position"
          text={leftToRight(coordinates(site))}
          trailing={<Icon name="copy" color="textSoft" outline />}
          onPress={copyPosition}
        />
        <MenuRow icon="map" title={t("campsite.showOnMap")} onPress={showOnMap} />
      </Card>
    </Section>
  );
}
