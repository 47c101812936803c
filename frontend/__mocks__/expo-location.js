const NOT_ASKED = { status: "undetermined", granted: false, canAskAgain: true };

export const Accuracy = { Balanced: 3, High: 4 };
export const getForegroundPermissionsAsync = jest.fn(async () => NOT_ASKED);
export const requestForegroundPermissionsAsync = jest.fn(async () => NOT_ASKED);
export const getLastKnownPositionAsync = jest.fn(async () => null);
export const getCurrentPositionAsync = jest.fn();
export const watchPositionAsync = jest.fn(async () => ({ remove: jest.fn() }));
