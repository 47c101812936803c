import { createRequire } from "node:module";
import { setTimeout } from "node:timers/promises";
import { runExpo } from "@campfern/frontend/scripts/runExpo.mjs";

import { prepareExpoProject } from "../expoProject.js";
import { freePortFrom } from "./ports.js";

// It offers nothing to `import`.
const { lanNetwork } = createRequire(import.meta.url)("lan-network");

const LOOPBACK = /^(localhost|127\..*|::1)$/;

async function fetchOnceListening(url) {
  for (;;) {
    const response = await fetch(url).catch(() => setTimeout(200));
    if (response) return response;
  }
}

/** Asks for what a browser will, so that the first visit does not have to wait for the bundler. */
async function bundleForBrowsers(origin) {
  const page = await (await fetchOnceListening(origin)).text();
  const [, script] = page.match(/<script src="([^"]+\.bundle[^"]*)"/);
  await (await fetch(new URL(script, origin))).arrayBuffer();
}

/** Expo's own setting decides where the guess is wrong, as behind a VPN. */
const findNetworkAddress = () =>
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME ||
  lanNetwork({ noDhcp: true }).then(
    ({ address }) => address,
    () => "localhost",
  );

/**
 * Starts Expo, within the same reach as the API at `host`. It shares the terminal, for its QR code
 * and its keys. `ready()` resolves to its addresses, and `ended` to its exit code.
 */
export async function startExpo({ host, port: apiPort }, { osmFile }) {
  const port = await freePortFrom(8081);
  const isLocal = LOOPBACK.test(host);
  const hostForPhones = isLocal ? "localhost" : await findNetworkAddress();
  const project = await prepareExpoProject({
    EXPO_PUBLIC_API_PORT: String(apiPort),
    EXPO_PUBLIC_REAL_REGION: osmFile ? "1" : "",
    REACT_NATIVE_PACKAGER_HOSTNAME: hostForPhones,
    // Or each screen would wait for a bundle of its own, with every library in it again.
    EXPO_NO_METRO_LAZY: "1",
    // With no one at a terminal, it need not download its debugger.
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? "0" : "1",
  });
  const words = ["start", `--port=${port}`, isLocal ? "--localhost" : "--lan"];
  const expo = runExpo(words, { ...project, stdio: "inherit", reject: false });
  return {
    port,
    ended: expo.then(({ exitCode }) => exitCode),
    stop: () => expo.kill(),
    async ready() {
      await bundleForBrowsers(`http://127.0.0.1:${port}`);
      return { browser: `http://localhost:${port}`, phone: `exp://${hostForPhones}:${port}` };
    },
  };
}
