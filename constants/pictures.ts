import calmAndHormonesDay from "@/assets/pictures/calm-and-hormones-day.webp";
import calmAndHormonesNight from "@/assets/pictures/calm-and-hormones-night.webp";
import forYourBirthPartnerDay from "@/assets/pictures/for-your-birth-partner-day.webp";
import forYourBirthPartnerNight from "@/assets/pictures/for-your-birth-partner-night.webp";
import fullAccessDay from "@/assets/pictures/full-access-day.webp";
import fullAccessNight from "@/assets/pictures/full-access-night.webp";
import labourClosedDay from "@/assets/pictures/labour-closed-day.webp";
import labourClosedNight from "@/assets/pictures/labour-closed-night.webp";
import labourWaitingDay from "@/assets/pictures/labour-waiting-day.webp";
import labourWaitingNight from "@/assets/pictures/labour-waiting-night.webp";
import meetingYourPelvicFloorDay from "@/assets/pictures/meeting-your-pelvic-floor-day.webp";
import meetingYourPelvicFloorNight from "@/assets/pictures/meeting-your-pelvic-floor-night.webp";
import movingRestingWaterDay from "@/assets/pictures/moving-resting-water-day.webp";
import movingRestingWaterNight from "@/assets/pictures/moving-resting-water-night.webp";
import ownWordsDay from "@/assets/pictures/own-words-day.webp";
import ownWordsNight from "@/assets/pictures/own-words-night.webp";
import pelvicFloorAfterBirthDay from "@/assets/pictures/pelvic-floor-after-birth-day.webp";
import pelvicFloorAfterBirthNight from "@/assets/pictures/pelvic-floor-after-birth-night.webp";
import practiceSurgesDay from "@/assets/pictures/practice-surges-day.webp";
import practiceSurgesNight from "@/assets/pictures/practice-surges-night.webp";
import stagesOfLabourDay from "@/assets/pictures/stages-of-labour-day.webp";
import stagesOfLabourNight from "@/assets/pictures/stages-of-labour-night.webp";
import theWordsYouUseDay from "@/assets/pictures/the-words-you-use-day.webp";
import theWordsYouUseNight from "@/assets/pictures/the-words-you-use-night.webp";
import welcomeCompanionDay from "@/assets/pictures/welcome-companion-day.webp";
import welcomeCompanionNight from "@/assets/pictures/welcome-companion-night.webp";
import welcomePractiseDay from "@/assets/pictures/welcome-practise-day.webp";
import welcomePractiseNight from "@/assets/pictures/welcome-practise-night.webp";
import welcomePrivateDay from "@/assets/pictures/welcome-private-day.webp";
import welcomePrivateNight from "@/assets/pictures/welcome-private-night.webp";
import wellDoneDay from "@/assets/pictures/well-done-day.webp";
import wellDoneNight from "@/assets/pictures/well-done-night.webp";
import whatHypnobirthingIsDay from "@/assets/pictures/what-hypnobirthing-is-day.webp";
import whatHypnobirthingIsNight from "@/assets/pictures/what-hypnobirthing-is-night.webp";
import whenPlansChangeDay from "@/assets/pictures/when-plans-change-day.webp";
import whenPlansChangeNight from "@/assets/pictures/when-plans-change-night.webp";
import whenToCallDay from "@/assets/pictures/when-to-call-day.webp";
import whenToCallNight from "@/assets/pictures/when-to-call-night.webp";
import whyTheBreathMattersDay from "@/assets/pictures/why-the-breath-matters-day.webp";
import whyTheBreathMattersNight from "@/assets/pictures/why-the-breath-matters-night.webp";

/** One scene as two bundled assets, one for each palette. */
export type PictureSet = { day: number; night: number };

export const PICTURES = {
  welcomePractise: { day: welcomePractiseDay, night: welcomePractiseNight },
  welcomeCompanion: { day: welcomeCompanionDay, night: welcomeCompanionNight },
  welcomePrivate: { day: welcomePrivateDay, night: welcomePrivateNight },
  fullAccess: { day: fullAccessDay, night: fullAccessNight },
  labourWaiting: { day: labourWaitingDay, night: labourWaitingNight },
  ownWords: { day: ownWordsDay, night: ownWordsNight },
  wellDone: { day: wellDoneDay, night: wellDoneNight },
  labourClosed: { day: labourClosedDay, night: labourClosedNight },
} satisfies Record<string, PictureSet>;

/** Keyed by article id. */
export const ARTICLE_PICTURES: Readonly<Record<string, PictureSet>> = {
  "why-the-breath-matters": { day: whyTheBreathMattersDay, night: whyTheBreathMattersNight },
  "when-to-call": { day: whenToCallDay, night: whenToCallNight },
  "what-hypnobirthing-is": { day: whatHypnobirthingIsDay, night: whatHypnobirthingIsNight },
  "calm-and-hormones": { day: calmAndHormonesDay, night: calmAndHormonesNight },
  "the-words-you-use": { day: theWordsYouUseDay, night: theWordsYouUseNight },
  "meeting-your-pelvic-floor": {
    day: meetingYourPelvicFloorDay,
    night: meetingYourPelvicFloorNight,
  },
  "practice-surges": { day: practiceSurgesDay, night: practiceSurgesNight },
  "stages-of-labour": { day: stagesOfLabourDay, night: stagesOfLabourNight },
  "moving-resting-water": { day: movingRestingWaterDay, night: movingRestingWaterNight },
  "for-your-birth-partner": { day: forYourBirthPartnerDay, night: forYourBirthPartnerNight },
  "when-plans-change": { day: whenPlansChangeDay, night: whenPlansChangeNight },
  "pelvic-floor-after-birth": { day: pelvicFloorAfterBirthDay, night: pelvicFloorAfterBirthNight },
};
