import { API_PREFIX } from "../../app/api/index.js";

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
