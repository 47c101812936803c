import { asFields } from "@campfern/common/campsite";

import { YES_OR_NO_FACTS } from "../../utils/editableFacts";
import { factText } from "../../utils/factText";
import { coordinates, dotted, leftToRight } from "../../utils/format";
import { FACT_ICONS } from "../campsite/factIcons";
import { factWord } from "../campsite/FactMark";

const ICONS = {
  ...FACT_ICONS,
  name: "signs-post",
  description: "align-left",
  coverPhotoId: "image",
  status: "eye",
};

const WORDINGS = {
  position: (position) => leftToRight(coordinates(position)),
  phone: (phone) => phone && leftToRight(phone),
  status: (status, t) => t(`owner.status.${status}`),
  restrictions: (names, t) =>
    names?.length
      ? dotted(...names.map((name) => t(`campsite.restrictions.${name}`)))
      : t("owner.noRestrictions"),
};

export const factIcon = (fact) => ICONS[fact];

export const factLabel = (t, fact) => t([`owner.facts.${fact}`, `campsite.facts.${fact}`]);

/** Any value of an editable fact, in words. */
export function valueText(fact, value, { t, format }) {
  if (YES_OR_NO_FACTS.includes(fact)) return factWord(t, value);
  const text = WORDINGS[fact]?.(value, t) ?? factText(asFields(fact, value), fact, { t, format });
  return text ?? t("ui.notKnown");
}
