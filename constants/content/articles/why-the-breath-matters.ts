import type { Article } from "@/lib/rules/articles";

export const WHY_THE_BREATH_MATTERS: Article = {
  id: "why-the-breath-matters",
  title: "Why the breath matters",
  free: true,
  body: `
Think of the last time you braced for something. Your breath probably turned shallow, or stopped for
a moment. Tension does that, in labour as anywhere else. A rhythm you have practised gives your
attention somewhere kind to rest while a surge does its work.

## What it can do

The World Health Organization includes breathing and relaxation among the kinds of pain relief it
recommends, for healthy women who would like to use them. Studies hint that relaxing may take the
edge off pain and help you feel more in control. Those studies are not strong, so nobody can say how
much it will do for you. It costs nothing to try, and it needs no room in your bag.

## Finding your depth

Sit well supported, or lie on one side.

- Cup your hands under your bump. For a minute or two, let each breath travel down to meet them.
- Move them to the top of your bump and do the same.
- Notice which took less effort. That is the depth to use. There is no need to pull the air in or
  push it out.

## Through a surge

Greet the surge with a single slow breath. It gathers your attention, and it tells anyone with you
that you are busy now. Then breathe as evenly as you comfortably can. When the surge fades, take
another slow breath to see it off, and rest.

Later, when surges are stronger, you may prefer smaller breaths, higher in your chest. Go with that.

> The breath that suits you on the day is the one to use.

## Practising

Keep it simple and come back to it often, because that is how it sticks. In active labour a surge
lasts around a minute, so you want a rhythm that still feels easy after sixty seconds. Try imagining
a surge for a minute, then resting for a minute, three times over. If you end up puffed or
uncomfortable, choose another speed or another rhythm.

Some patterns include a hold. Treat it as optional, and breathe straight through it whenever you
like.

## If you feel light-headed

Very quick or very big breaths clear too much carbon dioxide from your blood. You may feel woozy or
short of air, and your lips or arms may tingle. Stop the exercise and breathe gently through pursed
lips. It helps to have someone talk to you quietly.

If you feel dizzy or you faint while you are pregnant, ring your midwife, doctor or hospital
straight away. Please don’t assume it was only the breathing.
`,
  publishers: [
    "Allina Health",
    "Frimley Health and Care",
    "Johns Hopkins Medicine",
    "NHS Forth Valley",
    "Ohio State University Wexner Medical Center",
    "Western Sydney University",
    "Women’s and Children’s Health Network",
  ],
};
