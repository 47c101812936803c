import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import closeWithGrace from "close-with-grace";

import { OperatorError } from "./core/errors.js";
import { runProgram } from "./core/program.js";
import { readSettings } from "./core/settings.js";
import { SECOND } from "./core/time.js";
import { migrateDatabase } from "./db/migrate.js";
import { buildServer } from "./server.js";
import { createSmtpMailer } from "./services/mail/smtpMailer.js";
import { createPushSender } from "./services/notifications/pushSender.js";
import { createRouter } from "./services/routing/router.js";
import { createUpstreamTiles } from "./services/tiles/upstreamTiles.js";
import { createTranslator } from "./services/translation/translator.js";

const WEB_BUILD = fileURLToPath(new URL("../../frontend/dist", import.meta.url));

await runProgram(async () => {
  const settings = readSettings(process.env);
  const pushSender = createPushSender(settings);
  await migrateDatabase(settings.databaseUrl);
  const app = await buildServer({
    settings,
    parts: {
      mailer: createSmtpMailer(settings),
      tileSource: createUpstreamTiles(settings),
      router: createRouter(settings),
      translator: createTranslator(settings),
      pushSender,
    },
    webAppFolder: existsSync(WEB_BUILD) ? WEB_BUILD : undefined,
  });

  closeWithGrace({ delay: 20 * SECOND, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, "Stopping after an error");
    await app.close();
    await pushSender.close();
  });

  await app.listen({ host: settings.host, port: settings.port }).catch((error) => {
    if (!error.syscall) throw error;
    const address = `${settings.host}:${settings.port}`;
    throw new OperatorError(`Cannot listen on ${address} (${error.code}): change HOST or PORT.`);
  });
});
