import { ASKED_FACTS } from "@campfern/common/answers";
import { statedFact } from "@campfern/common/campsite";
import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import useAnswers from "../../hooks/useAnswers";
import useFormat from "../../hooks/useFormat";
import useOnline from "../../hooks/useOnline";
import { YES_OR_NO_FACTS } from "../../utils/editableFacts";
import { factText } from "../../utils/factText";
import { FACT_ICONS } from "../campsite/factIcons";
import { factWord } from "../campsite/FactMark";
import Card from "../ui/Card";
import MenuRow from "../ui/MenuRow";
import ModalSheet from "../ui/ModalSheet";
import FactQuestion from "./FactQuestion";

const SOURCE_ICONS = {
  osm: "map",
  owner: "key",
  moderator: "shield-halved",
  suggestion: "location-dot",
  campers: "user-group",
};

/** One fact: what it is, where it came from and when, and the user's own answer. */
export default function FactSheet({ site, fact, visible, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const answers = useAnswers(site);
  // The sheet makes way while a guest signs in, and is there again when they are back.
  const isFocused = useIsFocused();

  const value = YES_OR_NO_FACTS.includes(fact)
    ? factWord(t, statedFact(site, fact))
    : (factText(site, fact, { t, format }) ?? t("ui.notKnown"));
  const source = site.sources?.[fact];
  const isNotKnown = site.sources && !source;
  const isAsked = answers.isAsked && ASKED_FACTS.includes(fact);
  const rowFor = (overline, { by = "campers", count, at }) => (
    <MenuRow
      icon={SOURCE_ICONS[by]}
      overline={overline}
      title={t(`answers.sources.${by}`, { count, when: format.roughlyAgo(at) })}
    />
  );

  return (
    <ModalSheet
      visible={visible && isFocused}
      title={t(`campsite.facts.${fact}`)}
      onClose={onClose}
    >
      <Card rows>
        <MenuRow
          icon={FACT_ICONS[fact]}
          title={value}
          subtitle={isAsked && isNotKnown && t("answers.why")}
        />
        {source && rowFor(t("answers.source"), source)}
        {source?.confirmed && rowFor(t("answers.confirmed"), source.confirmed)}
        {!site.sources && !online && (
          <MenuRow icon="wifi" overline={t("answers.source")} title={t("ui.offlineHint")} />
        )}
      </Card>
      {isAsked && <FactQuestion fact={fact} answers={answers} />}
    </ModalSheet>
  );
}
