import { API_PREFIX } from "@campfern/backend/core/apiPrefix";
import { idParams } from "@campfern/common/schemas/fields";
import * as z from "zod";

const PATH = `${API_PREFIX}/dev/store/:id`;

/** The test store's memory of each customer's last purchase, so that any device can restore it. */
export function serveStoreAccounts(app) {
  const purchases = new Map();

  app.get(PATH, {
    schema: { summary: "A customer's last test purchase, in development only", params: idParams },
    handler: async ({ params }) => ({ purchase: purchases.get(params.id) ?? null }),
  });

  app.put(PATH, {
    schema: {
      summary: "Record a test purchase, in development only",
      params: idParams,
      body: idParams.extend({ receipt: z.string() }),
    },
    async handler({ params, body: purchase }) {
      purchases.set(params.id, purchase);
      return { purchase };
    },
  });
}
