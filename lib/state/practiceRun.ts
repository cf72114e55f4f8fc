import { type PracticeLog, type PracticePlan, progressAfter, withLog } from "@/lib/rules/practice";
import { elapsedMs, pause, resume, type Stopwatch } from "@/lib/rules/timeline";

import { newId } from "./ids";
import type { Store } from "./store";
import { createValue, type Value } from "./value";

type Underway = {
  stage: "underway";
  id: string;
  startedAt: number;
  plan: PracticePlan;
  stopwatch: Stopwatch;
};

type RunState = { stage: "ready" } | Underway | { stage: "done"; log: PracticeLog };

/** One run of a breathing or pelvic exercise. An action that does not apply does nothing. */
export type PracticeRun = {
  state$: Value<RunState>;
  start(plan: PracticePlan): void;
  pause(): void;
  resume(): void;
  end(): void;
};

export function createPracticeRun({
  clock,
  cues,
  practice$,
}: Pick<Store, "clock" | "cues" | "practice$">): PracticeRun {
  const state$ = createValue<RunState>({ stage: "ready" });

  function whileUnderway(act: (run: Underway, now: number) => void): () => void {
    return () => {
      const run = state$.get();
      if (run.stage === "underway") act(run, clock.now());
    };
  }

  function record({ id, startedAt, plan, stopwatch }: Underway, now: number): PracticeLog {
    const progress = progressAfter(plan, elapsedMs(stopwatch, now));
    const log = { id, kind: plan.kind, refId: plan.refId, startedAt, ...progress };
    practice$.set(withLog(practice$.get(), log));
    return log;
  }

  return {
    state$,
    start(plan) {
      if (state$.get().stage !== "ready") return;
      const now = clock.now();
      state$.set({
        stage: "underway",
        id: newId(now),
        startedAt: now,
        plan,
        stopwatch: { zeroAt: now },
      });
    },
    pause: whileUnderway((run, now) => {
      if (run.stopwatch.pausedAt !== undefined) return;
      // The operating system may terminate a backgrounded app, so progress is saved on pause.
      record(run, now);
      state$.set({ ...run, stopwatch: pause(run.stopwatch, now) });
    }),
    resume: whileUnderway((run, now) => {
      if (run.stopwatch.pausedAt === undefined) return;
      state$.set({ ...run, stopwatch: resume(run.stopwatch, now) });
    }),
    end: whileUnderway((run, now) => {
      const log = record(run, now);
      state$.set({ stage: "done", log });
      if (log.roundsDone === run.plan.rounds) cues.signal("finish");
    }),
  };
}
