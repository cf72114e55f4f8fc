import { STORAGE_TIMEOUT_MS } from "./timeout";
import { createValue, type Value } from "../value";

export type WriterStatus = "saved" | "saving" | "failing";

type Job = { key?: string; isBarrier: boolean; run(): Promise<void> };

/** A serial job queue. A failed job stays queued and is retried. No method waits or throws. */
type Writer = {
  status$: Value<WriterStatus>;
  /** Replaces the waiting job that has the same `key`, if any. Its failure blocks no other job. */
  enqueue(key: string, run: Job["run"]): void;
  /** Discards every queued job. Jobs enqueued afterwards wait until `run` has succeeded. */
  enqueueBarrier(run: Job["run"]): void;
};

const RETRY_DELAY_MS = 3000;

export function createWriter(): Writer {
  const status$ = createValue<WriterStatus>("saved");
  let queue: Job[] = [];
  let isDraining = false;
  let runningJob: Job | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runJob(job: Job): Promise<void> {
    runningJob = job;
    if (status$.get() === "saved") status$.set("saving");
    // A hung job is reported but still awaited: its write could land after a newer one.
    const stallTimer = setTimeout(() => status$.set("failing"), STORAGE_TIMEOUT_MS);
    try {
      await job.run();
      queue = queue.filter((queued) => queued !== job);
    } catch {
      status$.set("failing");
    }
    clearTimeout(stallTimer);
    runningJob = undefined;
  }

  function findNextJob(attemptedJobs: Set<Job>): Job | undefined {
    const runnableJobs = queue[0]?.isBarrier ? queue.slice(0, 1) : queue;
    return runnableJobs.find((job) => !attemptedJobs.has(job));
  }

  /** Attempts each job once, including those enqueued in the meantime. */
  async function drainQueue(): Promise<void> {
    if (isDraining) return;
    isDraining = true;
    clearTimeout(retryTimer);
    const attemptedJobs = new Set<Job>();
    for (let job = findNextJob(attemptedJobs); job; job = findNextJob(attemptedJobs)) {
      attemptedJobs.add(job);
      await runJob(job);
    }
    isDraining = false;
    if (queue.length > 0) retryTimer = setTimeout(drainQueue, RETRY_DELAY_MS);
    else status$.set("saved");
  }

  return {
    status$,
    enqueue(key, run) {
      // The running job's successor goes to the back, so one busy key cannot starve the others.
      if (runningJob?.key === key) queue = queue.filter((queued) => queued !== runningJob);
      const job = { key, isBarrier: false, run };
      const waitingIndex = queue.findIndex((queued) => queued.key === key);
      if (waitingIndex === -1) queue.push(job);
      else queue[waitingIndex] = job;
      void drainQueue();
    },
    enqueueBarrier(run) {
      queue = [{ isBarrier: true, run }];
      void drainQueue();
    },
  };
}
