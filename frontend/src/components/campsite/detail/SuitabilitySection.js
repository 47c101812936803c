import { SUITABILITY } from "@campfern/common/campsite";
import { useTranslation } from "react-i18next";

import Section from "../../ui/Section";
import FactGrid from "./FactGrid";

export default function SuitabilitySection({ site, onOpen }) {
  const { t } = useTranslation();
  return (
    <Section title={t("campsite.sections.suitability")}>
      <FactGrid site={site} facts={SUITABILITY} onOpen={onOpen} />
    </Section>
  );
}
