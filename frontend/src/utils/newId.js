import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

/**
 * The id of a record that the app is about to create, which makes the create safe to send twice.
 * Browsers have no `randomUUID` on a page served over plain HTTP.
 */
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
