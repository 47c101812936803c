// The offline store comes in parts, each fetched and stored in one piece. Campsites are spread over
// sixteen by their ids, so that a change to one touches few others.

export const partOfCampsite = (id) => `campsites-${id.at(-1)}`;

export const CAMPSITE_PARTS = [..."0123456789abcdef"].map(partOfCampsite);

export const OFFLINE_PARTS = ["collections", "routes", ...CAMPSITE_PARTS];

export const OFFLINE_REVIEW_COUNT = 5;
