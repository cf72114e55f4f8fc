import { calmAndHormones } from "./articles/calm-and-hormones";
import { forYourBirthPartner } from "./articles/for-your-birth-partner";
import { meetingYourPelvicFloor } from "./articles/meeting-your-pelvic-floor";
import { movingRestingWater } from "./articles/moving-resting-water";
import { pelvicFloorAfterBirth } from "./articles/pelvic-floor-after-birth";
import { practiceSurges } from "./articles/practice-surges";
import { stagesOfLabour } from "./articles/stages-of-labour";
import { theWordsYouUse } from "./articles/the-words-you-use";
import { whatHypnobirthingIs } from "./articles/what-hypnobirthing-is";
import { whenPlansChange } from "./articles/when-plans-change";
import { whenToCall } from "./articles/when-to-call";
import { whyTheBreathMatters } from "./articles/why-the-breath-matters";
import type { Palette } from "./palette";
import { fullAccess } from "./scenes/full-access";
import { labourClosed, labourWaiting, ownWords, wellDone } from "./scenes/moments";
import { welcomeCompanion, welcomePractise, welcomePrivate } from "./scenes/welcome";
import type { Size } from "./svg";

/** Gives a picture's SVG layers, from back to front. */
type Scene = (palette: Palette) => string[];

/** Every scene, by canvas size and then by file name. */
export const CATALOGUE: { size: Size; scenes: Record<string, Scene> }[] = [
  {
    // The article list crops these to a square, so each subject stays between x = 225 and 825.
    size: { width: 1050, height: 600 },
    scenes: {
      "why-the-breath-matters": whyTheBreathMatters,
      "when-to-call": whenToCall,
      "what-hypnobirthing-is": whatHypnobirthingIs,
      "calm-and-hormones": calmAndHormones,
      "the-words-you-use": theWordsYouUse,
      "meeting-your-pelvic-floor": meetingYourPelvicFloor,
      "practice-surges": practiceSurges,
      "stages-of-labour": stagesOfLabour,
      "moving-resting-water": movingRestingWater,
      "for-your-birth-partner": forYourBirthPartner,
      "when-plans-change": whenPlansChange,
      "pelvic-floor-after-birth": pelvicFloorAfterBirth,
    },
  },
  {
    size: { width: 1170, height: 1200 },
    scenes: {
      "welcome-practise": welcomePractise,
      "welcome-companion": welcomeCompanion,
      "welcome-private": welcomePrivate,
    },
  },
  { size: { width: 1050, height: 450 }, scenes: { "full-access": fullAccess } },
  {
    size: { width: 600, height: 600 },
    scenes: {
      "labour-waiting": labourWaiting,
      "own-words": ownWords,
      "well-done": wellDone,
      "labour-closed": labourClosed,
    },
  },
];
