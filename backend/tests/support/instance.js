import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

const MAIN = fileURLToPath(new URL("../../app/main.js", import.meta.url));

/**
 * The production server, or another that says where it listens, in a process of its own.
 * A `launcher` is a command that is given Node's command line to run.
 */
export async function startInstance(env, main = MAIN, { launcher = [] } = {}) {
  const [command, ...words] = [...launcher, process.execPath, main];
  const child = spawn(command, words, {
    env: { ...process.env, ...env, HOST: "127.0.0.1", PORT: "0", LOG_LEVEL: "info" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  for await (const line of createInterface(child.stdout)) {
    const origin = line.match(/listening at ([^"]+)/)?.[1];
    if (origin) return { origin, exited, pid: child.pid, kill: (signal) => child.kill(signal) };
  }
  throw new Error("The server did not start");
}
