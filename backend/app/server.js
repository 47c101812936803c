import Fastify, { LogController } from "fastify";

import { serveAppLinks } from "./api/appLinks.js";
import { checkInput, replyWithError } from "./api/errorReplies.js";
import { setResponseHeaders } from "./api/headers.js";
import { serveApi } from "./api/index.js";
import { acceptSockets } from "./api/sockets.js";
import { serveWebApp } from "./api/webApp.js";
import { API_PREFIX } from "./core/apiPrefix.js";
import { loggerOptions } from "./core/logging.js";
import { startJobs } from "./core/scheduler.js";
import { MINUTE } from "./core/time.js";
import { closeDatabase, openDatabase } from "./db/pool.js";

const MAX_BODY_BYTES = 64 * 1024;

/**
 * Builds the server around its outside `parts` (the mailer, the tile source and so on). Services
 * reach them, the settings, the database and the log through `app.ctx`. `plugins` are registered
 * ahead of the routes.
 */
export async function buildServer({ settings, parts, plugins = [], webAppFolder, logStream }) {
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    // Five photos over one bar of signal take a while.
    requestTimeout: 15 * MINUTE,
    // A phone that has lost its signal must not keep its upload's room for that long.
    connectionTimeout: 2 * MINUTE,
    // What still arrives on an open connection during a shutdown is served.
    return503OnClosing: false,
    // A slow or busy machine must still start.
    pluginTimeout: 0,
    frameworkErrors: replyWithError,
  });
  const ctx = { ...parts, settings, db: openDatabase(settings.databaseUrl), log: app.log };
  app.decorate("ctx", ctx);

  let stopJobs;
  app.addHook("onReady", async () => {
    stopJobs = await startJobs(ctx);
  });
  app.addHook("preClose", async () => {
    // Idle connections are closed now. A busy one would outlast its answer, and hold up the exit.
    app.server.keepAliveTimeout = 1;
  });
  app.addHook("onClose", async () => {
    await stopJobs?.();
    await closeDatabase(ctx.db);
  });

  app.setValidatorCompiler(
    ({ schema, httpPart }) =>
      (input) =>
        checkInput(schema, input, httpPart),
  );
  app.setErrorHandler(replyWithError);
  await acceptSockets(app);
  await setResponseHeaders(app, settings);
  for (const plugin of plugins) await plugin(app);
  await app.register(serveApi, { prefix: API_PREFIX, ctx });
  serveAppLinks(app, settings);
  await serveWebApp(app, webAppFolder);
  return app;
}
