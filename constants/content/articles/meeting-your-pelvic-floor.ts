import type { Article } from "@/lib/rules/articles";

export const MEETING_YOUR_PELVIC_FLOOR: Article = {
  id: "meeting-your-pelvic-floor",
  title: "Meeting your pelvic floor",
  free: false,
  body: `
Between your pubic bone at the front and your tailbone at the back is a hammock of muscle. It
supports the organs in your pelvis. It lets you choose when to wee, poo or pass wind, and it is
involved in sex too.

As your baby grows, these muscles have more to carry. Pregnancy itself can weaken them, so they
deserve some care even if you are planning a caesarean.

## Why it is worth the time

Leaking wee is common in late pregnancy and the early months afterwards. It happens to about a third
of women, and by some counts up to half. Research shows that you are less likely to leak if you
begin pelvic floor exercises while pregnant. Try to give them three months or more.

## Finding the muscles

Sit well supported, or lie on one side. Imagine you are trying not to pass wind, and trying not to
wee, both at once. You are looking for a small drawing in and up.

Your lower belly may firm a little, which is fine. Let your thighs and bottom stay soft, and carry
on breathing. Save the exercise for when you are off the toilet, and never do it mid-wee.

## Two kinds of squeeze

- Long: lift and hold, for as much as ten seconds. Two or three is a fine start. Release all the
  way, and rest before you lift again.
- Short: one brisk lift, then a full release.

Work towards ten of each, three times a day, and stop sooner if the muscles are tired. Meals make a
handy reminder. It can take three to five months to feel easier, and after that a single daily round
will keep what you have built.

It also helps to squeeze when you feel a sneeze or a cough coming, or as you go to pick something
up.

## Letting go

A muscle that never rests can’t do its job well, so notice the softening after every lift.

> Give the release as much attention as the squeeze.

Some pelvic floors find it hard to relax. That can show up as pain in your pelvis or during sex, a
sudden need for the toilet, straining, or a wee that is hard to start or finish. Tension can cause
leaks too. Mention any of these to your midwife.

## When to ask for help

If an exercise hurts, stop. Talk to your midwife or doctor, at any stage, if:

- You are already leaking.
- You can’t feel a squeeze.
- You often have to rush to the toilet.
- Sex is painful.
- You think you may have a prolapse, where a pelvic organ has slipped lower.

They can refer you to a specialist, and the treatment that helps is often simple. You won’t be the
first to ask.
`,
  publishers: [
    "Frimley Health and Care",
    "Harvard Health Letter",
    "Humber and North Yorkshire Local Maternity and Neonatal System",
    "International Urogynecology Journal",
    "Jean Hailes for Women’s Health",
    "Just One Norfolk",
    "Milton Keynes University Hospital NHS Foundation Trust",
    "Suffolk and North East Essex maternity services",
    "Surrey and Sussex Healthcare NHS Trust",
    "University College London Hospitals NHS Foundation Trust",
    "University Hospitals Plymouth NHS Trust",
  ],
};
