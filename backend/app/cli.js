import { PLANS } from "@campfern/common/entitlement";
import { Argument, program } from "commander";

import { runProgram } from "./core/program.js";
import { readCommandSettings, readRoutingSettings } from "./core/settings.js";
import { migrateDatabase } from "./db/migrate.js";
import { withDatabase } from "./db/pool.js";

/** An action that runs commands/<name>.js on a database that is up to date. */
const onDatabase =
  (name) =>
  async (...input) => {
    const settings = readCommandSettings(process.env);
    await migrateDatabase(settings.databaseUrl);
    const { default: command } = await import(`./commands/${name}.js`);
    await withDatabase(settings.databaseUrl, (db) =>
      command({ settings, db, log: console }, ...input),
    );
  };

program.name("npm run cli --").description("Campfern's commands for operators");

program
  .command("migrate")
  .description("bring the database up to date, extensions included")
  .action(async () => {
    await migrateDatabase(readCommandSettings(process.env).databaseUrl);
    console.log("The database is up to date.");
  });

program
  .command("import")
  .description("import campsites and place names from OpenStreetMap data")
  .argument("<file...>", ".osm.pbf, Overpass JSON or GeoJSON")
  .action(onDatabase("import"));

program
  .command("build-routing")
  .description("build the road graph for routes, in place of the last")
  .argument("<file...>", ".osm.pbf extracts")
  .action(async (files) => {
    const { default: buildRouting } = await import("./commands/buildRouting.js");
    await buildRouting(readRoutingSettings(process.env), files);
  });

program
  .command("grant-moderator")
  .description("make a user a moderator")
  .argument("<email>")
  .option("--revoke", "make them an ordinary user again")
  .action(onDatabase("grantModerator"));

program
  .command("grant-plan")
  .description("give a user Campfern Plus")
  .argument("<email>")
  .addArgument(new Argument("<plan>").choices(PLANS))
  .option("--until <time>", "when it ends, in ISO 8601; one period from now by default")
  .action(onDatabase("grantPlan"));

await runProgram(() => program.parseAsync());
