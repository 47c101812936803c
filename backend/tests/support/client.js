import { once } from "node:events";
import http from "node:http";

import { API_PREFIX } from "../../app/core/apiPrefix.js";

async function readBody(response) {
  const isJson = response.headers.get("content-type")?.includes("json");
  return isJson ? response.json() : Buffer.from(await response.arrayBuffer());
}

/** Calls the API over HTTP. Each call resolves to `{ status, headers, body }`. */
export function createClient(origin, token) {
  async function call(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${origin}${API_PREFIX}${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { "Content-Type": "application/json" }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }
  return {
    token,
    call,
    get: (path, query) => call("GET", query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body) => call("POST", path, body),
    put: (path, body) => call("PUT", path, body),
    patch: (path, body) => call("PATCH", path, body),
    delete: (path) => call("DELETE", path),
  };
}

/** Sends a POST's headers alone. Resolves, once the server has them, to the `request` and its coming `status`. */
export async function beginPost({ origin }, { token }, path, { bytes, type = "application/json" }) {
  const request = http.request(`${origin}${API_PREFIX}${path}`, {
    method: "POST",
    // As a proxy does, it keeps the connection for as long as the server lets it.
    agent: new http.Agent({ keepAlive: true }),
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      "Content-Length": bytes,
      "Content-Type": type,
      Expect: "100-continue",
    },
  });
  const status = once(request, "response").then(
    ([response]) => response.resume().statusCode,
    (error) => error.code,
  );
  await once(request, "continue");
  return { request, status };
}
