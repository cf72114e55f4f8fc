import { Activity, type ReactElement } from "react";

import { Glide } from "./Glide";

const PAUSED_SPAN = { beganAt: 0, durationMs: 1, frozenAt: 0 };

/** Loads Reanimated at idle priority, so that the first surge's overlay does not wait for it. */
export function AnimationPreloader(): ReactElement {
  return (
    <Activity mode="hidden">
      <Glide span={PAUSED_SPAN} poseAt={() => ({})} style={null} />
    </Activity>
  );
}
