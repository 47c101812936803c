import { unbroken } from "../format";

const FEW_SITES = 20;
const MOST_MILESTONES = 16;
/** In kilometres or miles, whichever the user reads. */
const SPACINGS = [5, 10, 25, 50, 100, 250, 500, 2000];

/** Such as "km 142". */
export function milestoneText(t, { longUnitM, number }, alongM) {
  const unit = longUnitM === 1000 ? "km" : "mi";
  return unbroken(t(`along.milestone.${unit}`, { value: number(alongM / longUnitM, 0) }));
}

/** Round distances to skip to in a long list of `sites`, in metres. Each has a site before the next. */
export function milestonesOf(sites, unitM) {
  if (sites.length <= FEW_SITES) return [];
  const spacingM =
    unitM * SPACINGS.find((units) => units * unitM * MOST_MILESTONES > sites.at(-1).alongM);
  const passed = new Set(sites.map(({ alongM }) => Math.floor(alongM / spacingM) * spacingM));
  return passed.size > 1 ? [...passed] : [];
}
