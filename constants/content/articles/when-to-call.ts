import type { Article } from "@/lib/rules/articles";

export const WHEN_TO_CALL: Article = {
  id: "when-to-call",
  title: "When to call your care team",
  free: true,
  body: `
Ring at any hour if you are worried or unsure. This list is not complete, and your own care team’s
advice comes first.

## Ring 999 now

Outside the UK, use your local emergency number.

- You are bleeding heavily.
- You have belly pain that is sharp or constant, instead of coming and going.
- You can see or feel the cord in your vagina.
- You are pushing, or your baby’s head can be seen.
- You have a fit or lose consciousness. Whoever is with you should ring.

## Ring your maternity unit now

Day or night, ring straight away for any one of these.

- Your baby’s movements have slowed, stopped or changed.
- You have any bleeding from your vagina. A show of sticky mucus streaked with blood is normal, but
  fresh red blood always needs a call. If you can’t tell, ring.
- Your waters break. This is even more urgent if they smell, or look green, brown or bloody.
- You are under 37 weeks and think labour may be starting.
- You are under 37 weeks and have had more than four contractions within an hour.
- One contraction lasts longer than two minutes.
- You have six or more contractions within ten minutes.
- You have belly or back pain that is severe, or unusual for you.
- You have a severe headache.
- Your sight is blurred, or you see spots.
- Your face or hands are swollen.
- You feel dizzy or faint.
- You have a fever, keep vomiting or feel unwell.
- Your skin itches, especially on your palms or the soles of your feet.

## Your baby’s movements

Babies keep moving to the end of pregnancy, and through labour. There is no daily total to reach.
You are looking for a change from what is usual for your baby.

If you notice one, ring before you try anything else, even in the middle of the night. Hearing a
heartbeat on a home monitor does not tell you that all is well. If it happens again, ring again,
even if your last check was fine.

## When labour seems to be starting

Maternity units differ on how close together contractions should be before you ring. It also depends
on your journey, and on any births you have had before. Ask your midwife ahead of time what your
team would like. You can always ring sooner.

Cradletide only keeps a record. It cannot tell how you or your baby are, and it will not prompt you
to call.

## What they may ask

- How long your contractions last, how often they come, and since when.
- How your baby has been moving.
- The colour and smell of your waters, if they have broken. Wearing a pad makes this easier to tell.
- How your pregnancy has been, how you feel and what is on your mind.

Ring even if you don’t have the answers. If you are frightened or struggling, say so plainly and ask
to be seen.
`,
  publishers: [
    "Allina Health",
    "Chelsea and Westminster Hospital NHS Foundation Trust",
    "Countess of Chester Hospital NHS Foundation Trust",
    "Healthier Together Shropshire, Telford and Wrekin",
    "Kingston Maternity",
    "Maternity Matters Dorset",
    "Mid Cheshire Hospitals NHS Foundation Trust",
    "NHS Greater Glasgow and Clyde",
    "NHS Scotland",
    "Northampton General Hospital NHS Trust",
    "Surrey and Sussex Healthcare NHS Trust",
    "University Hospitals Birmingham NHS Foundation Trust",
    "Women’s and Children’s Health Network",
  ],
};
