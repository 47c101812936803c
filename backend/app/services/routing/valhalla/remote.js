/** Gives `connect(signal)`, which gives `ask(action, request)`. A refusal has Valhalla's `code`. */
export function createRemoteValhalla(address) {
  return (signal) => async (action, request) => {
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
