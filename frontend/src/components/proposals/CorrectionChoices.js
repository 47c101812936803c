import { useTranslation } from "react-i18next";

import useFormat from "../../hooks/useFormat";
import { FACT_GROUPS, factValue } from "../../utils/editableFacts";
import Card from "../ui/Card";
import MenuRow from "../ui/MenuRow";
import Section from "../ui/Section";
import Text from "../ui/Text";
import { factIcon, factLabel, valueText } from "./factWords";

/** All that a correction can be about, with what the campsite says of each now. */
export default function CorrectionChoices({ site, onChoose }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Text variant="title" level={2}>
        {t("correct.question")}
      </Text>
      <Card rows>
        <MenuRow icon="ban" title={t("correct.closed")} onPress={() => onChoose("closed")} />
        <MenuRow icon="comment" title={t("correct.other")} onPress={() => onChoose("other")} />
      </Card>
      {FACT_GROUPS.map(({ title, facts }) => (
        <Section key={title} title={t(title)}>
          <Card rows>
            {facts.map((fact) => (
              <MenuRow
                key={fact}
                icon={factIcon(fact)}
                title={factLabel(t, fact)}
                subtitle={valueText(fact, factValue(site, fact), { t, format })}
                onPress={() => onChoose(fact)}
              />
            ))}
          </Card>
        </Section>
      ))}
    </>
  );
}
