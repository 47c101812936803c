// Runs in the exported page. Browsers offer service workers only over HTTPS and on localhost.
window.addEventListener("load", async () => {
  if (!(await navigator.serviceWorker?.register("/sw.js"))) return;
  const { active } = await navigator.serviceWorker.ready;
  // On a first visit the language was loaded before there was a worker to keep it.
  const urlsToCache = performance.getEntriesByType("resource").map(({ name }) => name);
  active.postMessage({ type: "CACHE_URLS", payload: { urlsToCache } });
});
