import type { Article } from "@/lib/rules/articles";

export const FOR_YOUR_BIRTH_PARTNER: Article = {
  id: "for-your-birth-partner",
  title: "For your birth partner",
  free: false,
  body: `
This one is to hand over. It is for whoever will be with you, whether that is a partner, a friend,
your mother or a doula. If it will be you and your midwife, read it for ideas of what to ask for.

## Why you matter

If you have been asked to be at a birth, you may be wondering what use you will be. Most of the job
is staying close.

A Cochrane review from 2013, since updated, looked at more than 15,000 women. Those who had someone
supporting them throughout labour were less likely to use pain medication or have a caesarean, and
were less often unhappy with the experience. It covered supporters of many kinds, and it can’t
predict any one birth. It does suggest that good company counts.

## Before the day

- Ask what she is hoping for, and what she would hate.
- Learn her breathing pattern, so you can do it beside her.
- Have a trial run with anything she plans to use.
- Keep your phone on and near you.
- Read “When to call your care team”. You may be the one who rings.

## During labour

Look after the room. Dim the lamps, keep your voice low and your sentences short, and fend off
interruptions where you can.

She may take one slow breath as a surge begins. Take that as your cue to stop talking. If she loses
her rhythm, breathe slowly where she can see or hear you. Then, as she wants them:

- Hold out a drink.
- Give her your hand, or rub her back.
- Help her into a new position.
- Time a few surges early on, and a few more if things change. The rest of the time, she needs your
  attention more than the phone does.

Late in the first stage, she may tell you that she can’t go on. This is a normal feeling at that
point. Listen to her, reassure her and let the midwife know.

> If you can’t think what to say, “I’m here” will do.

## Helping her be heard

You can remind staff of her wishes, and ask them to explain something again. Only she can say yes or
no to her care. If she changes her mind about pain relief, be on the side of what she wants now.

If either of you is worried about anything, tell the midwife or ring the maternity unit, whatever
the hour.

## Looking after yourself

It may be a long day and a long night. Bring food for yourself, and step out for a few minutes now
and then. Tell her before you go, and tell her when you are back.
`,
  publishers: [
    "Allina Health",
    "Cochrane",
    "Countess of Chester Hospital NHS Foundation Trust",
    "Gloucestershire Hospitals NHS Foundation Trust",
    "Mid Cheshire Hospitals NHS Foundation Trust",
    "NCT",
  ],
};
