/** What a larger batch allocates outlives the cheap garbage collections, and piles up. */
const BATCH_SIZE = 500;

/** Awaits `work(batch)` for one part of `items` after another, and reports each as progress. */
export async function inBatches(items, { step, onProgress }, work) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const batch = items.slice(start, start + BATCH_SIZE);
    await work(batch);
    onProgress({ step, done: start + batch.length, total: items.length });
  }
}
