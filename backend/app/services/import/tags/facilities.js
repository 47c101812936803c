import { A_COUNT, answer, partsOf } from "./answers.js";

/** Shops that sell a camper's supplies. */
const SUPPLIES = /^(convenience|supermarket|general|grocery|kiosk|farm|bakery|greengrocer|deli)$/;
const SOCKET = /^(cee_|schuko$|sev_1011$|as_3112$|bs_?1363$|nema_)/;

const BY_AMENITY = new Map([
  ["toilets", "toilets"],
  ["shower", "showers"],
  ["drinking_water", "water"],
  ["water_point", "water"],
  ["washing_machine", "laundry"],
  ["laundry", "laundry"],
  ["sanitary_dump_station", "disposal"],
]);

const statedFacilities = (tags) => ({
  // A water point fills tanks. A site without one may still have a tap.
  water: tags.drinking_water
    ? answer(tags.drinking_water, /^treated$/)
    : answer(tags.water_point) || undefined,
  toilets: answer(tags.toilets, /^(flush|dry|compost|pitlatrine|unisex|[1-9]\d*)$/),
  showers: answer(tags.shower, /^(hot|warm|cold|outdoor|indoor)$/) ?? answer(tags.showers, A_COUNT),
  electricity: answer(tags.power_supply, SOCKET),
  wifi: answer(tags.internet_access, /^(wlan|wi-?fi)$/) ?? answer(tags.wifi),
  dogs: answer(tags.dog ?? tags.pets ?? tags.pets_allowed, /^(leashed|unleashed|dogs)$/),
  shop: answer(tags.shop, SUPPLIES),
  laundry: answer(tags.laundry) || (answer(tags.washing_machine, A_COUNT) ?? answer(tags.laundry)),
  disposal: answer(tags.sanitary_dump_station),
});

/** The facilities that an object is, as opposed to those that it says it has. */
function facilitiesItIs(tags) {
  return [
    ...partsOf(tags.amenity).map((amenity) => BY_AMENITY.get(amenity)),
    tags.building === "toilets" && "toilets",
    tags.man_made === "water_tap" && "water",
    tags.shop === "laundry" && "laundry",
    answer(tags.shop, SUPPLIES) && "shop",
  ].filter(Boolean);
}

/** Each facility as true, false or nothing. */
export function facilitiesOf(tags) {
  const facilities = statedFacilities(tags);
  for (const name of facilitiesItIs(tags)) {
    // A tap whose water must be boiled is not drinking water.
    if (name !== "water" || !tags.drinking_water) facilities[name] ??= true;
  }
  return facilities;
}

const IN_A_BLOCK = ["water", "toilets", "showers", "shop", "laundry", "disposal"];

/** What a toilet block, a tap or a shop gives the campsite that it stands in, if anything. */
export function facilitiesGivenBy(tags) {
  if (facilitiesItIs(tags).length === 0) return undefined;
  const isUnusable = /^(private|no)$/.test(tags.access) || answer(tags.disused ?? tags.abandoned);
  const facilities = facilitiesOf(tags);
  return isUnusable ? undefined : IN_A_BLOCK.filter((name) => facilities[name]);
}
