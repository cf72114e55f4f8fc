import { createValue, type Value } from "../value";

type Job = () => Promise<void>;

type WriterStatus = "saved" | "saving" | "failing";

export type Writer = {
  status$: Value<WriterStatus>;
  /** Queues the job in place of any that waits under the same name. Never waits or throws. */
  enqueue(name: string, job: Job): void;
  /** Drops every job that has not begun. */
  clear(): void;
};

const RETRY_MS = 3000;

/** Runs one job at a time, in order. A job that fails holds up no other, and is tried again. */
export function createWriter(): Writer {
  const status$ = createValue<WriterStatus>("saved");
  const waiting = new Map<string, Job>();
  let running = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function drain(): Promise<void> {
    if (running) return;
    running = true;
    clearTimeout(retry);
    if (status$.get() === "saved") status$.set("saving");
    // A Map's iterator also reaches the jobs that are queued while it runs.
    for (const [name, job] of waiting) {
      try {
        await job();
        if (waiting.get(name) === job) waiting.delete(name);
      } catch {
        status$.set("failing");
      }
    }
    running = false;
    if (waiting.size > 0) retry = setTimeout(drain, RETRY_MS);
    else status$.set("saved");
  }

  return {
    status$,
    enqueue(name, job) {
      waiting.delete(name);
      waiting.set(name, job);
      void drain();
    },
    clear: () => waiting.clear(),
  };
}
