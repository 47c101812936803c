import { apiAddress } from "../../services/api/client";

/** Absolute and open to guests: a phone's map takes no relative address and sends no headers. */
export const tileTemplate = () => `${apiAddress("/tiles")}/{z}/{x}/{y}.png`;
