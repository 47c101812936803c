export const ALL_YEAR = { seasonStart: "01-01", seasonEnd: "12-31" };

export const isAllYear = ({ seasonStart, seasonEnd }) =>
  seasonStart === ALL_YEAR.seasonStart && seasonEnd === ALL_YEAR.seasonEnd;

/** Whether a season holds `day` (MM-DD), or null if it is not known. It may wrap New Year. */
export function isInSeason({ seasonStart, seasonEnd }, day) {
  if (!seasonStart || !seasonEnd) return null;
  const [begun, notOver] = [day >= seasonStart, day <= seasonEnd];
  return seasonStart <= seasonEnd ? begun && notOver : begun || notOver;
}
