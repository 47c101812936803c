const APPLE_MODES = { car: "d", bike: "c", foot: "w" };

const LINKS = {
  // Android offers every navigation app that is installed.
  android: (place) => `geo:${place}?q=${place}`,
  ios: (place, mode) => `https://maps.apple.com/?daddr=${place}&dirflg=${APPLE_MODES[mode]}`,
  other: (place, mode) =>
    `https://www.openstreetmap.org/directions?engine=fossgis_osrm_${mode}&route=%3B${place}`,
};

/** Opens the way to a position in the `system`'s own maps. It does not say where the user is. */
export const navigationLink = (system, { lat, lon }, mode) =>
  LINKS[system](`${lat.toFixed(6)},${lon.toFixed(6)}`, mode);
