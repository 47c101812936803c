import { sql } from "drizzle-orm";

export default async function healthRoutes(api, { ctx }) {
  api.get("/health", {
    config: { access: "public" },
    schema: { summary: "Answers while the database does" },
    async handler() {
      await ctx.db.execute(sql`select 1`);
      return { status: "ok" };
    },
  });
}
