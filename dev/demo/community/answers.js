import { ago, DAY } from "@campfern/backend/core/time";
import { insertAll } from "@campfern/backend/db/bulk";
import { distinctValues } from "@campfern/backend/db/rows";
import { answers } from "@campfern/backend/models/answers";
import { campsitesChanged } from "@campfern/backend/services/campsites/store";
import { FACILITIES, SUITABILITY } from "@campfern/common/campsite";

const FACTS = [...FACILITIES, ...SUITABILITY];

/** At each of `sites`, campers fill in one fact and confirm two. They also disagree with one `disputed`. */
export async function spreadAnswers(tx, dice, campers, { sites, disputed }) {
  const agreeing = (count, site, fact, value) =>
    dice.several(campers, count).map(({ id: userId }) => {
      const answeredAt = ago(dice.between(2, 120) * DAY);
      return { campsiteId: site.id, userId, fact, value, answeredAt };
    });

  const rows = sites.flatMap((site) => {
    const notKnown = FACTS.filter((fact) => !(fact in site)).slice(0, 1);
    const known = FACTS.filter((fact) => fact in site).slice(0, 2);
    if (site === disputed) return agreeing(2, site, known[0], !site[known[0]]);
    return [
      ...notKnown.flatMap((fact) => agreeing(3, site, fact, true)),
      ...known.flatMap((fact) => agreeing(2, site, fact, site[fact])),
    ];
  });
  await insertAll(tx, answers, rows);
  await campsitesChanged(tx, distinctValues(sites, "id"));
}
