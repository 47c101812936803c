/** Makes the function that asks a Valhalla server. Its refusals carry Valhalla's own `code`. */
export function createRemoteValhalla(address) {
  return async (action, request, signal) => {
    const url = new URL(address);
    url.pathname = url.pathname.replace(/\/*$/, `/${action}`);
    const response = await fetch(url, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(request),
      signal,
    });
    if (response.ok) return response.json();
    // A proxy's error page is not JSON.
    const { error_code: code } = await response.json().catch(() => ({}));
    throw Object.assign(new Error(`Valhalla answered ${response.status}`), { code });
  };
}
