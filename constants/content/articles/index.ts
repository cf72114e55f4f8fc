import type { Article } from "@/lib/rules/articles";

import { CALM_AND_HORMONES } from "./calm-and-hormones";
import { FOR_YOUR_BIRTH_PARTNER } from "./for-your-birth-partner";
import { MEETING_YOUR_PELVIC_FLOOR } from "./meeting-your-pelvic-floor";
import { MOVING_RESTING_WATER } from "./moving-resting-water";
import { PELVIC_FLOOR_AFTER_BIRTH } from "./pelvic-floor-after-birth";
import { PRACTICE_SURGES } from "./practice-surges";
import { STAGES_OF_LABOUR } from "./stages-of-labour";
import { THE_WORDS_YOU_USE } from "./the-words-you-use";
import { WHAT_HYPNOBIRTHING_IS } from "./what-hypnobirthing-is";
import { WHEN_PLANS_CHANGE } from "./when-plans-change";
import { WHEN_TO_CALL } from "./when-to-call";
import { WHY_THE_BREATH_MATTERS } from "./why-the-breath-matters";

export const ARTICLES: readonly Article[] = [
  WHY_THE_BREATH_MATTERS,
  WHEN_TO_CALL,
  WHAT_HYPNOBIRTHING_IS,
  CALM_AND_HORMONES,
  THE_WORDS_YOU_USE,
  MEETING_YOUR_PELVIC_FLOOR,
  PRACTICE_SURGES,
  STAGES_OF_LABOUR,
  MOVING_RESTING_WATER,
  FOR_YOUR_BIRTH_PARTNER,
  WHEN_PLANS_CHANGE,
  PELVIC_FLOOR_AFTER_BIRTH,
];
