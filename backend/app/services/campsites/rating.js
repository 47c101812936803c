/** The average in tenths, with halves rounded up exactly: 87 over 20 is 44. It is 0 for none. */
export const ratingInTenths = ({ ratingSum, ratingCount }) =>
  ratingCount > 0 ? Math.floor((20 * ratingSum + ratingCount) / (2 * ratingCount)) : 0;
