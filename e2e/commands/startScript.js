import path from "node:path";
import { execa } from "execa";

export const ROOT = path.join(import.meta.dirname, "../..");

/** Starts a root script, and resolves once it has printed something that matches `readyWhen`. */
export async function startScript(name, { env, readyWhen }) {
  const npm = execa("npm", ["run", name], { cwd: ROOT, env, all: true, reject: false });
  let printed = "";
  await new Promise((resolve, reject) => {
    npm.all.on("data", (text) => {
      printed += text;
      if (readyWhen.test(printed)) resolve();
    });
    npm.then(() => reject(new Error(`npm run ${name} ended early:\n${printed}`)));
  });
  return {
    printed,
    /** Signals npm alone. Its output closes only when every process under it has ended. */
    async stop() {
      npm.kill();
      return (await npm).exitCode;
    },
  };
}
