const AMOUNT = "(\\d+(?:[.,]\\d\\d?)?)(?:[.,]-)?";
const EURO = "(?:€|euros?|eur)";
const NIGHT = "1?(?:night|day|d|nacht|tag|nuit|jour|notte|noche|vrk)|24(?:h|hrs?|hours?|std)";
const PITCH = "pitch|tent|caravan|motorhome|camper|vehicle";
const NIGHTLY = new RegExp(
  `^(?:${AMOUNT}${EURO}|${EURO}${AMOUNT})(?:(?:/|per|pro|par)(?:${NIGHT}|${PITCH})){0,2}$`,
);

/** More than this buys a season or a whole field. */
const MAX_NIGHTLY_EUROS = 150;

/** The euros of a plain price for one night. A range, a list or a price per person has none. */
function nightlyEuros(charge = "") {
  const [, before, after] = charge.toLowerCase().replace(/\s/g, "").match(NIGHTLY) ?? [];
  const euros = Number((before ?? after)?.replace(",", "."));
  return euros <= MAX_NIGHTLY_EUROS ? euros : undefined;
}

function bandOf(euros) {
  if (euros === 0) return 0;
  if (euros < 15) return 1;
  return euros <= 30 ? 2 : 3;
}

function priceBand(tags, charge) {
  const fee = tags.fee?.toLowerCase();
  const euros = nightlyEuros(charge) ?? (fee === "no" ? 0 : undefined);
  if (euros === undefined) return undefined;
  const isSometimesPaid = fee === "yes" || /\byes\b/.test(tags["fee:conditional"]);
  const isContradicted = euros === 0 ? isSometimesPaid : fee === "no";
  return isContradicted ? undefined : bandOf(euros);
}

export function priceOf(tags) {
  const feeIsPrice = /\d/.test(tags.fee) && /\p{Sc}|\b[A-Z]{3}\b/u.test(tags.fee);
  const charge = tags.charge ?? (feeIsPrice ? tags.fee : undefined);
  return { charge, priceBand: priceBand(tags, charge) };
}
