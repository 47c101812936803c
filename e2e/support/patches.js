const KM_PER_DEGREE = 111.195;
const LATITUDES = [47, 48, 49];
const FIRST_LONGITUDE = 1;

function patchAround(centre) {
  const kmPerDegreeEast = KM_PER_DEGREE * Math.cos((centre.lat * Math.PI) / 180);
  return {
    centre,
    /** The position so many kilometres north and east of the centre. */
    at: (northKm, eastKm) => ({
      lat: centre.lat + northKm / KM_PER_DEGREE,
      lon: centre.lon + eastKm / kmPerDegreeEast,
    }),
    /** The path that opens the map here. */
    link: (query) => `/?${new URLSearchParams({ ...centre, zoom: 12, ...query })}`,
  };
}

/** Patches of map at least 70 km apart, from France eastwards over land. */
export function* layOutPatches() {
  for (let lon = FIRST_LONGITUDE; ; lon += 1) {
    for (const lat of LATITUDES) yield patchAround({ lat, lon });
  }
}
