/** A device's models can stall without failing. These are options for p-timeout. */
export const TIME_LIMITS = {
  check: { milliseconds: 3000 },
  translation: { milliseconds: 30_000 },
  download: { milliseconds: 5 * 60_000 },
};
