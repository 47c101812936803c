import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { createScratchDatabase } from "../../../dev/database/scratchDatabase.js";
import { readSettings } from "../../app/core/settings.js";
import { buildServer } from "../../app/server.js";
import { createSmtpMailer } from "../../app/services/mail/smtpMailer.js";
import { createClient } from "./client.js";
import { startMailbox } from "./mailbox.js";
import { addPerson } from "./people.js";

const CLI = fileURLToPath(new URL("../../app/cli.js", import.meta.url));

/** Runs an operator's command in its own process, and resolves to `{ code, stdout, stderr }`. */
export const runCli = (env, words) =>
  new Promise((resolve) => {
    const options = { env: { ...process.env, ...env } };
    execFile(process.execPath, [CLI, ...words], options, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

/**
 * The real server on a free port, with its own database, data folder and SMTP server. `parts` are
 * the outside parts to hand in, or a function that makes them from the settings.
 */
export async function startServer({ env: moreEnv, parts = {}, ...options } = {}) {
  const [database, mailbox] = await Promise.all([createScratchDatabase(), startMailbox()]);
  const dataDir = await mkdtemp(path.join(os.tmpdir(), "campfern-"));
  const env = {
    DATABASE_URL: database.url,
    DATA_DIR: dataDir,
    SMTP_URL: mailbox.url,
    MAIL_FROM: "Campfern <hello@campfern.example>",
    LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
    ...moreEnv,
  };
  const settings = readSettings(env);
  const handedIn = typeof parts === "function" ? await parts(settings) : parts;
  const app = await buildServer({
    settings,
    parts: { mailer: createSmtpMailer(settings), ...handedIn },
    ...options,
  });
  const origin = await app.listen({ host: "127.0.0.1", port: 0 });
  const { ctx } = app;
  return {
    app,
    ctx,
    env,
    origin,
    mailbox,
    guest: createClient(origin),
    addPerson: (traits) => addPerson({ ctx, origin }, traits),
    cli: (...words) => runCli(env, words),
    async stop() {
      await app.close();
      await Promise.all([database.drop(), mailbox.stop(), rm(dataDir, { recursive: true })]);
    },
  };
}
