import type { Article } from "@/lib/rules/articles";

export const STAGES_OF_LABOUR: Article = {
  id: "stages-of-labour",
  title: "The stages of labour",
  free: false,
  body: `
Midwives describe labour in stages. From the inside, one may run into the next without your
noticing. It is still useful to know the names, so that you can follow what is being said. The times
here are a rough guide, and yours may be quite different.

## The first signs

Most labours that start on their own do so from 37 to 42 weeks. You might notice some of these, and
any of them can come first.

- Tightenings across your bump.
- An aching back.
- A plug of mucus, called a show.
- Needing a poo more often.
- Your waters breaking.

Ring your maternity unit straight away if your waters break, if you are bleeding, or if you have
signs of labour before 37 weeks. “When to call your care team” has more reasons to ring.

## Early labour

This is also called the latent phase. Your cervix, the neck of your womb, is growing softer and
thinner and beginning to open. Surges may find a rhythm, lose it and find it again. It can go on for
hours or for days, and is often slower the first time.

Keep drinking, and eat a little. Potter about, sway on a birth ball, and rest when you can. Ring
your midwife whenever you want to talk it over.

## Established labour

Once your surges are regular and your cervix is about 4 cm open, midwives call labour established.
You may be having three or four surges every ten minutes. This part of the first stage carries on
until you are fully open, at 10 cm.

With a first baby, 8 to 18 hours is common. If you have given birth before, it is more often 5 to
12.

## Transition

Towards the end of the first stage you may want to push, or everything may go quiet for a while. You
may also feel certain that you can’t do any more. That is a normal part of transition. Tell whoever
will be with you about it now, so they are ready to reassure you.

> You don’t have to know which stage you are in to take the next breath.

## The birth

The second stage begins when you are fully open and ends with your baby’s birth. Allow as long as
four hours if this is your first. Later births tend to be far quicker.

When the head is being born, your midwife may ask you to stop pushing and breathe gently. This is to
reduce tearing.

## The placenta

The third stage is the birth of the placenta. You can have an injection in your thigh, and then it
often comes within five to ten minutes, though you may feel sick or have cramps. Without the
injection, the wait can be as long as an hour. Your midwife can talk through both with you
beforehand.
`,
  publishers: [
    "Countess of Chester Hospital NHS Foundation Trust",
    "Frimley Health and Care",
    "Kingston Maternity",
    "Leeds Teaching Hospitals NHS Trust",
    "Maternity Matters Dorset",
    "Mid Cheshire Hospitals NHS Foundation Trust",
    "NHS Suffolk and North East Essex",
    "North Tees and Hartlepool NHS Foundation Trust",
    "Northern Care Alliance NHS Foundation Trust",
    "Tommy’s",
  ],
};
