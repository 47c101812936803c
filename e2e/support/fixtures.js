/* eslint no-empty-pattern: off -- Playwright reads what a fixture needs from its parameter. */
import { textsIn } from "@campfern/backend/core/texts";
import { createRouter } from "@campfern/backend/services/routing/router";
import { startServer } from "@campfern/backend/testing/server";
import { DEFAULT_LANGUAGE } from "@campfern/common/languages";
import { createStandIns } from "@campfern/dev/standIns.js";
import { test as base, expect } from "@playwright/test";

import { describeDevice } from "./device.js";
import { pacePage, paceServer } from "./pace.js";
import { layOutPatches } from "./patches.js";
import { WEB_APP_FOLDER } from "./webApp.js";

export { expect };

// A worker is a process, so these are shared by just the tests that share a database.
const patches = layOutPatches();

export const test = base.extend({
  language: [DEFAULT_LANGUAGE, { option: true }],

  t: ({ language }, provide) => provide(textsIn(language)),

  /** The real server with the stand-ins of development, on an empty database. */
  server: [
    async ({}, provide) => {
      const { parts, plugins } = createStandIns();
      const server = await startServer({
        parts: (settings) => ({ ...parts, router: createRouter(settings) }),
        plugins: [...plugins, paceServer],
        webAppFolder: WEB_APP_FOLDER,
      });
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  /** A part of the map where no other test puts anything. */
  patch: ({}, provide) => provide(patches.next().value),

  /** Each call opens the app at a path on a new device, as describeDevice takes one. */
  async openApp({ browser, server, language }, provide) {
    const contexts = [];
    const uncaught = [];
    await provide(async (path = "/", { beforeLoad, ...device } = {}) => {
      const context = await browser.newContext(
        await describeDevice(server.origin, { language, ...device }),
      );
      contexts.push(context);
      context.on("weberror", (failure) => uncaught.push(failure.error()));
      const page = await context.newPage();
      await beforeLoad?.(page);
      await pacePage(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    const reports = uncaught.map((error) => error.stack || error.message);
    expect(reports, "errors that the app did not catch").toEqual([]);
  },
});
