import { generateKeyPairSync, verify } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { createSecureServer } from "node:http2";
import os from "node:os";
import path from "node:path";
import { text } from "node:stream/consumers";
import selfsigned from "selfsigned";

const LOOPBACK = "127.0.0.1";

export const ACCESS_TOKEN = "made-up-access-token";

const inPem = ({ privateKey }) => privateKey.export({ type: "pkcs8", format: "pem" });

/** A JSON Web Token's header and claims together, or null if `keys` did not sign it. */
function readJwt(jwt, { publicKey: key }) {
  const [header, claims, signature] = jwt.split(".");
  const bytes = (part) => Buffer.from(part, "base64url");
  const signed = Buffer.from(`${header}.${claims}`);
  if (!verify("sha256", signed, { key, dsaEncoding: "ieee-p1363" }, bytes(signature))) return null;
  return { ...JSON.parse(bytes(header)), ...JSON.parse(bytes(claims)) };
}

/** Keeps each call as `read` gives it, and replies with the `[status, body]` of its `answer()`. */
async function startGateway(server, read, accepted) {
  const gateway = {
    reset: () => Object.assign(gateway, { calls: [], answer: () => [200, accepted] }),
    stop: () => server.close(),
  };
  server.on("request", async (request, response) => {
    gateway.calls.push(read(request, await text(request)));
    const [status, body] = await gateway.answer();
    response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
  });
  await once(server.listen(0, LOOPBACK), "listening");
  return Object.assign(gateway.reset(), { port: server.address().port });
}

/**
 * APNs, FCM and Google's token endpoint on this machine, with made-up credentials for them. `env`
 * names those, and `connections` lead a push sender here.
 */
export async function startLocalGateways() {
  const appleKeys = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const googleKeys = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const folder = await mkdtemp(path.join(os.tmpdir(), "campfern-keys-"));
  const env = {
    APNS_KEY_FILE: path.join(folder, "apple.p8"),
    APNS_KEY_ID: "KEY0000001",
    APNS_TEAM_ID: "TEAM000001",
    FCM_KEY_FILE: path.join(folder, "google.json"),
  };
  const account = { project_id: "made-up", client_email: "push@made-up.example" };
  await writeFile(env.APNS_KEY_FILE, inPem(appleKeys));
  await writeFile(env.FCM_KEY_FILE, JSON.stringify({ ...account, private_key: inPem(googleKeys) }));

  const { cert, private: key } = await selfsigned.generate(
    [{ name: "commonName", value: "localhost" }],
    { keyType: "ec", algorithm: "sha256" },
  );
  const asJson = ({ url, headers }, body) => ({ url, headers, body: JSON.parse(body) });
  const apns = await startGateway(createSecureServer({ cert, key }), (request, body) => ({
    ...asJson(request, body),
    signer: readJwt(request.headers.authorization.replace("bearer ", ""), appleKeys),
  }));
  const fcm = await startGateway(createServer(), asJson, { name: "projects/made-up/messages/1" });
  const oauth = await startGateway(
    createServer(),
    (request, body) => readJwt(new URLSearchParams(body).get("assertion"), googleKeys),
    { access_token: ACCESS_TOKEN, token_type: "Bearer", expires_in: 3600 },
  );

  const standingInFor = { "fcm.googleapis.com": fcm, "oauth2.googleapis.com": oauth };
  function fetchImplementation(address, options) {
    const { host, pathname } = new URL(address);
    return fetch(`http://${LOOPBACK}:${standingInFor[host].port}${pathname}`, options);
  }

  const all = [apns, fcm, oauth];
  return {
    apns,
    fcm,
    oauth,
    env,
    connections: {
      apns: { address: `${LOOPBACK}:${apns.port}`, port: apns.port, ca: cert },
      fcm: { fetchImplementation },
    },
    reset: () => all.forEach((gateway) => gateway.reset()),
    async stop() {
      all.forEach((gateway) => gateway.stop());
      await rm(folder, { recursive: true });
    },
  };
}
