import { SECOND } from "../core/time.js";
import { refreshStaleListings } from "../services/listings/stale.js";

export default { everyMs: 30 * SECOND, run: refreshStaleListings };
