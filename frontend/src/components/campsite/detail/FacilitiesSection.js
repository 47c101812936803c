import { FACILITIES, statedFact } from "@campfern/common/campsite";
import { useTranslation } from "react-i18next";

import Notice from "../../ui/Notice";
import Section from "../../ui/Section";
import FactGrid from "./FactGrid";

export default function FacilitiesSection({ site, onOpen }) {
  const { t } = useTranslation();
  const [there, missing, notKnown] = [true, false, null].map((value) =>
    FACILITIES.filter((facility) => statedFact(site, facility) === value),
  );
  return (
    <Section title={t("campsite.sections.facilities")}>
      {notKnown.length === FACILITIES.length && <Notice text={t("campsite.facilitiesNotKnown")} />}
      <FactGrid site={site} facts={[...there, ...missing, ...notKnown]} onOpen={onOpen} />
    </Section>
  );
}
