import { isAllYear } from "@campfern/common/season";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import useFormat from "../../../hooks/useFormat";
import { factText, RARE_FACTS } from "../../../utils/factText";
import Card from "../../ui/Card";
import Section from "../../ui/Section";
import Tag from "../../ui/Tag";
import FactRow from "./FactRow";
import SeasonBar from "./SeasonBar";

export default function StaySection({ site, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const textOf = (fact) => factText(site, fact, { t, format });
  const seasonal = textOf("season") !== null && !isAllYear(site);
  const inSeason = seasonal && site.openNow && (
    <View>
      <Tag tone="success" label={t("campsite.inSeason")} />
    </View>
  );

  return (
    <Section title={t("campsite.sections.stay")}>
      <Card rows>
        <View>
          <FactRow
            fact="season"
            text={textOf("season")}
            onPress={textOf("season") && (() => onOpen("season"))}
            trailing={inSeason || null}
          />
          {seasonal && <SeasonBar site={site} />}
        </View>
        <FactRow fact="priceBand" text={textOf("priceBand")} onPress={() => onOpen("priceBand")} />
        {RARE_FACTS.filter(textOf).map((fact) => (
          <FactRow key={fact} fact={fact} text={textOf(fact)} onPress={() => onOpen(fact)} />
        ))}
      </Card>
    </Section>
  );
}
