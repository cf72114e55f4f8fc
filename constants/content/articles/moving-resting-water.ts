import type { Article } from "@/lib/rules/articles";

export const MOVING_RESTING_WATER: Article = {
  id: "moving-resting-water",
  title: "Moving, resting and water",
  free: false,
  body: `
On television, labour nearly always happens on a bed. You have many more choices than that. Being
upright and on the move can make surges easier to bear, and can help you feel more in charge of what
is happening.

A Cochrane review from 2009 compared women who were upright with women who lay down. On average, the
first stage of labour was around an hour shorter for those who were up. The review has since been
updated, and an average can’t tell you how long your own labour will be.

## Positions to try

Have a go at these at home, so that they feel familiar.

- Wander slowly from room to room.
- Stand and rock your hips.
- Lean forward onto the kitchen worktop, or onto someone steady.
- Sit astride a chair, facing its back, with a pillow under your arms.
- Kneel, or sit on a birth ball.
- Come onto your hands and knees, which can be a relief if your back aches.

> Stay while it feels good, and move when it doesn’t.

## Resting

Nobody expects you to be on your feet for the whole of labour. When you are tired, stop. Sit well
propped up, or lie on one side with as many pillows as you can find.

Your side is the place to rest in pregnancy too. Try not to spend long lying flat, especially once
you are past 16 weeks. From 28 weeks, go to sleep on your left or your right, even for a nap. Lying
face up presses on large blood vessels and can reduce the flow to your womb. Falling asleep on your
side is linked with a lower risk of stillbirth.

If you wake and find that you have turned onto your back, that is normal. Settle on your side again.

## Water

Many women find that surges feel gentler in warm water, and that it helps them unwind. In early
labour, that can simply mean your own bath. If your waters have broken, ring your maternity unit
straight away and follow their advice.

Later you may like a birth pool. It helps to know a few things first.

- You will still feel your surges, and they may still hurt.
- The water may be cooler than your usual bath. One London trust sets its limit at 37°C.
- Each unit has rules about who can use the pool. Yours might ask that you are 37 to 42 weeks
  pregnant, with a single baby who is head down, and that your waters are clear.
- If there is a concern about you or your baby, you will be asked to leave the water.
- Someone else may be using it when you arrive.

Ask your midwife what your unit offers, and think of a second choice that you would be glad of too.
`,
  publishers: [
    "Betsi Cadwaladr University Health Board",
    "Cochrane",
    "Frimley Health and Care",
    "Guy’s and St Thomas’ NHS Foundation Trust",
    "HealthEd (New Zealand)",
    "Kingston Maternity",
    "North Tees and Hartlepool NHS Foundation Trust",
    "Tommy’s",
  ],
};
