import type { Article } from "@/lib/rules/articles";

export const PRACTICE_SURGES: Article = {
  id: "practice-surges",
  title: "Practice surges and timing real ones",
  free: false,
  body: `
One day you may notice your bump go firm, stay that way for a little while, and soften again. This
may be a practice surge. Your midwife will call it a Braxton Hicks contraction. They are a normal
thing to feel in pregnancy, and they aren’t a sign that labour has begun.

## Telling them apart

Practice surges come when they please, with no beat you could count on. They are usually more
uncomfortable than sore. Around thirty seconds is typical, though one can stretch to two minutes.

The clearest difference shows over time. Labour surges build. They last longer, feel stronger and
draw closer together, while practice surges stay much as they were.

Early labour can blur the picture. You might have surges for a few hours, then nothing until the
following day. That is normal too. If you can’t tell what you are feeling, ask your midwife or
doctor.

## How to time them

There are two things to measure.

- Length is how long one surge lasts, from the moment you first feel it until it has gone.
- Frequency is the time from the start of one surge to the start of the next. It counts both the
  surge and the rest that follows. Cradletide calls this the gap.

Say a surge begins at two o’clock and lasts a minute. The next begins at eight minutes past. They
are eight minutes apart, although you rested for seven. In Cradletide, tap as a surge starts and
again as it ends, and the sums are done for you.

You can leave most of them untimed. Catch a handful at the beginning, and another handful when
something shifts. Being looked after counts for more than a complete record.

> Time a few, then put the phone down.

When you ring, your midwife will want those two figures, and to know when the pattern set in. In the
UK you may be asked how many you have in ten minutes. Units differ on when they like to hear from
you, so ask yours beforehand. You can ring at any time.

## When not to wait

Ring your maternity unit straight away if:

- You are under 37 weeks and think it could be labour.
- You are under 37 weeks and have had more than four contractions within an hour.
- One contraction lasts longer than two minutes.
- You have six or more contractions within ten minutes.
- Your waters break, or you have any bleeding.
- Your baby’s movements slow, stop or change.

For heavy bleeding, or belly pain that is sharp or constant, ring 999 or your local emergency
number. This list is not complete. There are more signs in “When to call your care team”.
`,
  publishers: [
    "Allina Health",
    "Chelsea and Westminster Hospital NHS Foundation Trust",
    "Countess of Chester Hospital NHS Foundation Trust",
    "Kingston Maternity",
    "NHS Scotland",
    "Northamptonshire Maternity Services",
    "Pregnancy, Birth and Baby",
    "Surrey and Sussex Healthcare NHS Trust",
    "University Hospitals Birmingham NHS Foundation Trust",
  ],
};
