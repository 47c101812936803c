import { expand } from "./names.js";

// Ranges that each country's regulator keeps for films and books. # is any digit.
const FICTIONAL_PHONES = {
  AU: "+61 2 5550 ####",
  CA: "+1 {250|613|902} 555 01##",
  DE: "+49 {30 23125|69 90009|89 99998}###",
  FR: "+33 {2 61 91|3 53 01|4 65 71|5 36 49} ## ##",
  GB: "+44 1632 960###",
  US: "+1 {207|406|541|970} 555 01##",
};

const SEASONS = {
  north:
    "{Apr-Oct|Apr-Sep|May-Sep|Mar 15-Oct 31|Apr 01-Oct 15|Jun 15-Sep 15|Dec-Oct|24/7|24/7|24/7}",
  south: "{Oct-Apr|Sep-May|Nov 01-Apr 30|24/7|24/7}",
  tropics: "{24/7|24/7|24/7|Nov-Apr}",
};

const DESCRIPTIONS = {
  rural:
    "A made-up campsite {on a working farm|in an old orchard|at the edge of a wood|on a quiet meadow|on terraces with a long view}, a short ride from %.",
  lakeside:
    "A made-up campsite on a lake near %, with {a swimming jetty|canoes for hire|a small sandy beach|a path along the shore}.",
  seaside:
    "A made-up campsite on the coast near %, {just behind the dunes|above a sheltered cove|a few steps from the beach}.",
  stopover:
    "A made-up stopover in %, with {level gravel bays|marked bays under trees|hard standing} within a walk of the shops.",
};
const REMARKS =
  "{Pitches are level and mostly shaded|Hedges divide the large grass pitches|Tents have a car-free field of their own|Pitch wherever you like}. {Fresh bread comes each morning|It is quiet after ten|Walkers and cyclists are never turned away|Campfires are allowed in the fire bowls}.";

// For each tag, the values that mappers give it, as often as they give them.
const CAMPSITE_FACTS = {
  tents: "yes",
  caravans: "{yes|yes|yes|no}",
  motorhome: "{yes|yes|yes|no}",
  drinking_water: "{yes|yes|yes|yes|yes|yes|no}",
  toilets: "{yes|yes|yes|yes|yes|customers|no}",
  shower: "{yes|yes|hot|hot|no}",
  power_supply: "{yes|yes|cee_17_blue|no}",
  internet_access: "{wlan|wlan|no}",
  dog: "{yes|yes|leashed|no}",
  shop: "{convenience|kiosk|no|no}",
  washing_machine: "{yes|no}",
  sanitary_dump_station: "{yes|customers|no}",
};
const STOPOVER_FACTS = {
  tents: "no",
  caravans: "{no|no|yes}",
  drinking_water: "{yes|yes|yes|no}",
  toilets: "{yes|no}",
  shower: "{no|no|no|yes}",
  power_supply: "{yes|yes|no}",
  dog: "{yes|leashed}",
  sanitary_dump_station: "{yes|yes|yes|no}",
  maxstay: "{24 hours|48 hours|3 days}",
  capacity: "{4|6|8|12|20}",
};
const SIZE_LIMITS = {
  maxlength: "{7.5|8|9|12}",
  maxheight: "{2.8|3.2|3.5}",
  maxweight: "{3.5|7.5}",
};
const RESTRICTIONS = [
  { access: "members" },
  { group_only: "yes" },
  { scout: "yes", group_only: "yes" },
  { nudism: "yes" },
];

function seasonsAt([, lat]) {
  if (Math.abs(lat) < 28) return SEASONS.tropics;
  return lat > 0 ? SEASONS.north : SEASONS.south;
}

/** Fills in each of `templates` with the chance `known`, as a mapper of that diligence would. */
function survey(dice, near, known, templates) {
  const tags = {};
  for (const key in templates) {
    if (dice.chance(known)) tags[key] = expand(dice, templates[key], near);
  }
  return tags;
}

function price(dice, known, { freeShare, euros }) {
  if (!dice.chance(known)) return {};
  if (dice.chance(freeShare)) return { fee: "no" };
  return { fee: "yes", ...(dice.chance(0.85) && { charge: `${dice.integer(...euros)} EUR` }) };
}

// Fuller than real data, so that every filter finds something, but with its bare sites too.
const shareKnown = (dice) => dice.pick([1, 1, 0.95, 0.9, 0.8, 0.7, 0.5, 0.3, 0.1, 0]);

const naming = (dice, known, name) => (known > 0.3 || dice.chance(0.7) ? { name } : {});

export function campsiteTags(dice, { name, setting, near }) {
  const known = shareKnown(dice);
  return {
    tourism: "camp_site",
    ...naming(dice, known, name),
    ...survey(dice, near, known, {
      ...CAMPSITE_FACTS,
      opening_hours: seasonsAt(near.centre),
      phone: FICTIONAL_PHONES[near.country] ?? FICTIONAL_PHONES.GB,
      website: "https://example.org/camping/####",
      description: `${DESCRIPTIONS[setting]} ${REMARKS}`,
    }),
    ...survey(dice, near, known / 2, { stars: "{2|3|3|4|4|5}" }),
    ...price(dice, known, { freeShare: 0.06, euros: [7, 42] }),
    ...(dice.chance(0.04) && dice.pick(RESTRICTIONS)),
  };
}

export function stopoverTags(dice, { name, near }) {
  const known = shareKnown(dice);
  return {
    tourism: "caravan_site",
    ...naming(dice, known, name),
    ...survey(dice, near, known, {
      ...STOPOVER_FACTS,
      opening_hours: "24/7",
      description: DESCRIPTIONS.stopover,
    }),
    ...survey(dice, near, known / 3, SIZE_LIMITS),
    ...price(dice, known, { freeShare: 0.4, euros: [5, 18] }),
  };
}
