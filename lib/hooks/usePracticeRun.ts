import { useEffect, useState } from "react";

import { SECOND } from "@/lib/rules/durations";
import { planSeconds } from "@/lib/rules/practice";
import { elapsedMs } from "@/lib/rules/timeline";
import { createPracticeRun, type PracticeRun } from "@/lib/state/practiceRun";

import { useClock } from "./useClock";
import { useInFront } from "./useInFront";
import { useStayAwake } from "./useStayAwake";
import { useStore, useValue } from "./useStore";

/** A run that ends when its time is up or she goes back, and pauses when out of sight. */
export function usePracticeRun(): PracticeRun {
  const store = useStore();
  const [run] = useState(() => createPracticeRun(store));
  const state = useValue(run.state$);
  const underway = state.stage === "underway" ? state : undefined;
  const inFront = useInFront();
  const timeIsUp = useClock(
    (now) =>
      !!underway && elapsedMs(underway.stopwatch, now) >= planSeconds(underway.plan) * SECOND,
    { every: SECOND, from: underway?.stopwatch.zeroAt, running: !!underway },
  );

  useStayAwake(!!underway);
  useEffect(() => {
    if (timeIsUp) run.end();
    else if (!inFront) run.pause();
  }, [run, timeIsUp, inFront]);
  useEffect(() => run.end, [run]);
  return run;
}
