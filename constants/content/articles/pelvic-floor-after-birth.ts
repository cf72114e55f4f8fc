import type { Article } from "@/lib/rules/articles";

export const PELVIC_FLOOR_AFTER_BIRTH: Article = {
  id: "pelvic-floor-after-birth",
  title: "Your pelvic floor after the birth",
  free: false,
  body: `
However your baby was born, your pelvic floor has carried a pregnancy. It may feel weak for a while,
or you may hardly feel it at all. Most women notice some change, and for most it gets better with
time and exercise.

## When to begin

You can do gentle squeezes even if you have stitches or have had a caesarean. They can bring
swelling down and help you heal.

If you have a catheter, a thin tube that drains your bladder, hold off for now. Begin once it has
been removed and you are weeing normally.

Keep an eye on your first wee, too. If six hours have gone by since the birth and you haven’t been,
let your midwife know.

## The first days

Lie on your side and get comfortable.

- Draw in and up, as though you were stopping wind and a wee.
- Keep the squeeze short, then let it go completely.
- Breathe as usual, and leave your thighs and bottom soft.
- Rest when the muscles are tired, and stop if anything hurts.

You may not be sure that anything is happening. The feeling can be very faint in the beginning, so
be patient with yourself.

> A very small squeeze is enough to start with.

## Building up

When you are ready, add some longer holds of a few seconds, with a rest after each. Over the weeks,
work towards ten seconds. Try them sitting, and later standing.

In time you might aim for ten long and ten short squeezes, three times a day. Some days will have no
room for that, and you can pick it up again the next. Add a squeeze before you sneeze, cough or lift
anything.

Getting your strength back may take as long as three months.

## When to ask for help

Around a third of women leak wee in the first three months, and as many as one in ten leak poo. You
don’t have to put up with either, and the treatment that helps is often simple.

Speak to your midwife or doctor at any point if leaks or a rush to the toilet are troubling you, if
sex hurts, or if you think you may have a prolapse. Mention milder things too, if they haven’t
improved by six weeks.

## When not to wait

Ring your midwife or maternity unit straight away if:

- Your stitches are becoming more painful.
- The skin around a tear looks red and swollen.
- You have a discharge that smells.
- Your bleeding gets much heavier, or you pass large clots.
- You have a fever.

If you are bleeding heavily, ring 999 or your local emergency number. This list is not complete, so
ring about anything else that worries you.
`,
  publishers: [
    "Countess of Chester Hospital NHS Foundation Trust",
    "Frimley Health and Care",
    "Jean Hailes for Women’s Health",
    "Just One Norfolk",
    "Milton Keynes University Hospital NHS Foundation Trust",
    "Somerset NHS Foundation Trust",
    "Suffolk and North East Essex maternity services",
    "Surrey and Sussex Healthcare NHS Trust",
    "University College London Hospitals NHS Foundation Trust",
    "University Hospitals Birmingham NHS Foundation Trust",
    "University Hospitals of North Midlands NHS Trust",
  ],
};
