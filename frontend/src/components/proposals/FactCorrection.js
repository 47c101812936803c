import { useTranslation } from "react-i18next";

import useFormat from "../../hooks/useFormat";
import { factValue } from "../../utils/editableFacts";
import Card from "../ui/Card";
import Row from "../ui/Row";
import Section from "../ui/Section";
import { factIcon, factLabel, valueText } from "./factWords";
import FactGroup from "./fields/FactGroup";

/** One fact as the campsite states it, over the field that proposes another value. */
export default function FactCorrection({ form, pin, site, fact }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Section title={t("correct.current")}>
        <Card rows>
          <Row
            icon={factIcon(fact)}
            overline={factLabel(t, fact)}
            title={valueText(fact, factValue(site, fact), { t, format })}
          />
        </Card>
      </Section>
      <FactGroup form={form} pin={pin} title={t("correct.proposed")} facts={[fact]} />
    </>
  );
}
