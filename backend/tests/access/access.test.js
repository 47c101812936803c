import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { after, test } from "node:test";

import { startServer } from "../support/server.js";
import { goodRequest, listingRoutes, PARTS, ROUTE_TABLE, send } from "./routeTable.js";

const served = new Map();
const server = await startServer({ parts: PARTS, plugins: [listingRoutes(served)] });
after(server.stop);

const CALLERS = [
  () => server.guest,
  () => server.addPerson(),
  (author) => author,
  () => server.addPerson({ role: "moderator" }),
];

test("the table names every route, and no other", () => {
  assert.deepEqual(Object.keys(ROUTE_TABLE).sort(), [...served.keys()].sort());
});

test("docs/api.md lists every route, with who may call it", async () => {
  const page = await readFile(new URL("../../../docs/api.md", import.meta.url), "utf8");
  const rows = [...page.matchAll(/^\| `([A-Z]+ \/\S+)` +\| (\w+)/gm)];
  const shown = [...served].filter(([, { schema }]) => !schema.hide);
  const words = { public: "anyone", signedIn: "user" };
  assert.deepEqual(
    rows.map(([, route, who]) => `${route} ${who}`).sort(),
    shown.map(([route, { config }]) => `${route} ${words[config.access] ?? config.access}`).sort(),
  );
});

for (const [route, [expected]] of Object.entries(ROUTE_TABLE)) {
  test(`${route} answers a guest, a stranger, the author and a moderator: ${expected}`, async () => {
    const statuses = CALLERS.map(async (chooseCaller) => {
      const author = await server.addPerson();
      const request = await goodRequest(server, route, author);
      return (await send(await chooseCaller(author), request)).status;
    });
    assert.deepEqual(await Promise.all(statuses), expected);
  });
}
