/** A Campsite of which nothing is known but `facts`. */
export const aSite = (facts) => ({
  id: "5d0f4c1e-8a57-4b55-9d3a-2f6f3f1c7a10",
  name: null,
  lat: 46.5,
  lon: 8,
  facilities: [],
  missingFacilities: [],
  restrictions: [],
  ratingAvg: 0,
  ratingCount: 0,
  ...facts,
});
