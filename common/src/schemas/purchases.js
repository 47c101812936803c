import * as z from "zod";

import "./fields.js";

export const purchase = z.object({ receipt: z.string().min(1) });
