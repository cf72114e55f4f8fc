import type { Article } from "@/lib/rules/articles";

export const WHAT_HYPNOBIRTHING_IS: Article = {
  id: "what-hypnobirthing-is",
  title: "What hypnobirthing is and is not",
  free: false,
  body: `
The name can bring to mind a swinging watch. The practice is much more ordinary. In the weeks before
your baby is due, you spend a little time learning to settle yourself, so that the way there is
familiar when labour comes.

## What you practise

- Breathing slowly and deeply.
- Picturing something, such as a place you love or a wave rolling in.
- Repeating affirmations, which are short phrases you would like to have in mind.
- Listening to calming suggestions.

Whoever will be with you can learn alongside you. None of it is tied to one place, so it belongs on
a labour ward as much as in a birth centre or your own front room.

The approach traces back to Grantly Dick-Read, an obstetrician in England. His theory was that a
frightened body tenses, and a tense body hurts more.

## What the research says

We don’t yet know for sure whether it works. When Cochrane reviewed hypnosis for birth in 2016,
there were nine trials to go on, involving nearly 3,000 women. Some were better run than others, and
they taught it in different ways.

One NHS trial followed 680 women expecting their first baby. Some were picked at random for two
self-hypnosis classes and a recording to play each day. About 28 in 100 of them had an epidural,
compared with about 30 in 100 of the others. A gap that small may be down to chance.

Almost everything else the trial measured came out much the same in both groups. But the women who
had trained looked back on less fear and anxiety than they had expected. About a third of the women
in the trial did not reply afterwards, so that finding needs some caution.

Sixteen of those who trained were interviewed, and most described feeling calm and confident. A few
found that they looked so composed on arrival that midwives got the wrong idea. If you tend to go
quiet, tell your midwife what it feels like on the inside.

## What it is not

Hypnobirthing may help you feel calmer. It cannot promise a birth that is painless, quicker or
safer, or one without a caesarean. You can practise every day and still find that labour hurts a
great deal. That would be no fault of yours.

It does not ask you to turn anything down, either. You can use your breathing and have an epidural,
or any other pain relief you are offered.

> Keep the parts that help you, and leave the rest.

## A place to begin

Choose one breathing pattern and one phrase that sounds like you. Give them a few minutes at a time
of day you already have to yourself. If you miss a day, or a week, simply begin again.
`,
  publishers: [
    "BJOG",
    "BMC Pregnancy and Childbirth",
    "Cochrane",
    "Hull University Teaching Hospitals NHS Trust",
    "Which? Birth Choice",
  ],
};
