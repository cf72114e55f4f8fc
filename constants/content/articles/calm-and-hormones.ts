import type { Article } from "@/lib/rules/articles";

export const CALM_AND_HORMONES: Article = {
  id: "calm-and-hormones",
  title: "Calm and the hormones of labour",
  free: false,
  body: `
You may have heard that feeling calm matters in labour. There is something in that, though it is
often told with more certainty than the science allows. Here is what is known, and what you might do
with it.

## The hormones at work

Hormones are messages that your body sends to itself. Several are busy during labour.

- Oxytocin makes your womb tighten, so it is behind each surge. It climbs steeply as the birth draws
  near.
- Endorphins are your own home-made pain relief.
- Adrenaline and noradrenaline have a poor reputation, but both belong in an ordinary labour. So
  does a hormone called prolactin.

Oxytocin has more to do once your baby is born. It helps to keep bleeding down and to let your milk
flow, and it has a part in bonding.

## Where stress comes in

Labour can slow when the body or the mind is under strain, and that includes feeling frightened or
anxious. Some of what we know about this comes from studies of women and some from studies of
animals. Researchers are still working out how it happens.

It is part of why midwives often suggest staying at home in early labour, with people you know
around you. If being at home is the thing that worries you, ring and tell them. You can ring at any
point.

## Making yourself at ease

Think about what settles you on an ordinary bad day. Those things are a good place to start, and
they are worth having for comfort alone.

- A lamp in place of the ceiling light.
- Quiet voices, and few people coming and going.
- Someone you don’t have to be polite to.
- A drink within reach, and something small to eat in the early hours.
- Your own pillow, or a jumper that smells of home.

Most of these can travel with you. Write down the two or three that matter most, so that someone
else can see to them when you arrive.

## If calm doesn’t come

You may feel peaceful for an hour and rattled for the next. You may swear, cry or want to go home.
There is no need to add a worry about your hormones to everything else.

> Calm is there for your comfort. You don’t owe it to anyone.

Labours vary a great deal in length. If yours is slow, or needs some help, it does not mean that you
relaxed badly or thought the wrong thoughts.

If something about the birth is frightening you now, bring it to your next appointment. “There is
one thing I keep thinking about” is enough to start the conversation.
`,
  publishers: [
    "Frimley Health and Care",
    "Frontiers in Endocrinology",
    "NCT",
    "North Tees and Hartlepool NHS Foundation Trust",
  ],
};
