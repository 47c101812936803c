export const MODE_ICONS = { car: "car-side", bike: "bicycle", foot: "person-hiking" };

export const FEATURE_ICONS = { toll: "coins", ferry: "ferry", unpaved: "road" };
