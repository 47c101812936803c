import { MINUTE } from "../core/time.js";
import { trimTileCache } from "../services/tiles/trimTileCache.js";

export default { everyMs: 10 * MINUTE, run: trimTileCache };
