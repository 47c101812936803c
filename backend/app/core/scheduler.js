import { readdir } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";

const JOBS_FOLDER = new URL("../jobs/", import.meta.url);

async function repeat(ctx, name, job, signal) {
  while (!signal.aborted) {
    try {
      await job.run(ctx, signal);
    } catch (err) {
      ctx.log.warn({ err, job: name }, "A background job failed and will run again");
    }
    await sleep(job.everyMs, null, { signal }).catch(() => {});
  }
}

/**
 * Runs each `{ everyMs, run(ctx, signal) }` in jobs/ at once, and then at its interval. Every
 * instance runs them all. Resolves to a function that stops them and waits for those under way.
 */
export async function startJobs(ctx) {
  const stopping = new AbortController();
  const loops = [];
  for (const file of await readdir(JOBS_FOLDER)) {
    const { default: job } = await import(new URL(file, JOBS_FOLDER));
    loops.push(repeat(ctx, file, job, stopping.signal));
  }
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
