import { campsites } from "@campfern/backend/models/campsites";
import { savedCampsites } from "@campfern/backend/models/collections";
import { deriveFacts } from "@campfern/backend/services/campsites/facts";
import { groupBy, orderBy, uniqBy } from "es-toolkit";

const MAIN_COUNTRIES = "FR DE GB IT ES NL BE AT CH PT IE SE NO DK PL HR".split(" ");

// Without a position the list is sorted by rating, so these are what a country shows first.
const IN_A_MAIN_COUNTRY = [
  { ratings: [5, 5, 4, 5], photoCount: 3, hasOwner: true },
  { ratings: [5, 4] },
  { ratings: [4, 4, 5] },
  { ratings: [4] },
  { ratings: [2, 4] },
];
// A lone five would outrank those, from just across the border.
const ELSEWHERE = [{ ratings: [4] }, { ratings: [4] }, { ratings: [3] }];
const IN_A_COLLECTION = { ratings: [4, 5] };

const STORY_COUNTRY = "FR";
const STORY_SITE_COUNT = 3;

function sharesOf(country, sites) {
  if (MAIN_COUNTRIES.includes(country)) return IN_A_MAIN_COUNTRY;
  return sites.length < 10 ? ELSEWHERE.slice(1) : ELSEWHERE;
}

const withFacts = (row) => ({ ...deriveFacts(row), ...row });

/** The `stage` for the test logins' story, and the campsites that are `lively`, with what each gets. */
export async function chooseSites(ctx) {
  const all = (await ctx.db.select().from(campsites)).map(withFacts);
  const savedIds = (await ctx.db.select().from(savedCampsites)).map((row) => row.campsiteId);
  const inviting = all.filter(
    ({ osmId, name, restrictions }) => osmId && name && !restrictions?.length,
  );
  const factCount = ({ imported }) => Object.keys(imported).length;
  const byCountry = groupBy(
    orderBy(inviting, [factCount, "osmId"], ["desc"]),
    (site) => site.country,
  );
  for (const site of all) byCountry[site.country] ??= [site];
  const stage = byCountry[STORY_COUNTRY].splice(0, STORY_SITE_COUNT);

  const best = Object.entries(byCountry).flatMap(([country, sites]) => {
    const shares = sharesOf(country, sites);
    return sites.slice(0, shares.length).map((site, index) => ({ ...site, ...shares[index] }));
  });
  const saved = all
    .filter((site) => savedIds.includes(site.id) && !stage.includes(site))
    .map((site) => ({ ...site, ...IN_A_COLLECTION }));
  return { stage, lively: uniqBy([...best, ...saved], ({ id }) => id) };
}
