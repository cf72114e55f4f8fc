import type { Article } from "@/lib/rules/articles";

export const WHEN_PLANS_CHANGE: Article = {
  id: "when-plans-change",
  title: "When plans change",
  free: false,
  body: `
It is good to know what you would like for your birth. It is also worth spending a little time with
the other ways it could go, so that the words are familiar if you hear them. Needing help says
nothing about how well you prepared.

## Induction

Induction is when labour is started for you. In 2021–22, that happened in around one UK pregnancy in
three. It may be offered if:

- You are more than 41 weeks pregnant.
- Your waters have broken and labour hasn’t followed.
- There is a concern about how your baby is growing or moving.
- You have high blood pressure or diabetes.

Whether to go ahead is up to you. The first step is a medicine or a small device to get your cervix
ready, and the next is often to break your waters. It can take as long as four days with a first
baby, so pack things to pass the time.

## Forceps or ventouse

Sometimes a baby is helped out with forceps, or with a suction cup called a ventouse. In the UK this
happens in roughly one in eight births, and in roughly a third of first births.

## An unplanned caesarean

If your team is worried about you or your baby, they may recommend a caesarean. A doctor will go
through the benefits and risks, and ask whether you agree. Things can then move quickly. The usual
aim is for your baby to be born within 75 minutes, or within half an hour in the most urgent cases.

You would most likely be awake, numbed by a spinal or an epidural, and able to hold your baby skin
to skin. If you needed a general anaesthetic, anyone with you would wait outside.

## Five questions to ask

When there is a decision to make, the word BRAIN can help you remember them.

- Benefits: how could this help?
- Risks: what are the downsides?
- Alternatives: what else could we do?
- Intuition: what is my own feeling about it?
- Nothing: what if we wait for now?

If you hear that a risk doubles, ask for the actual figures. You are free to decline or to take more
time, and your team will go on looking after you.

> The plan can change, and you still have a say.

## Afterwards

You may feel proud, shaken, muddled or all three. Ask whether your hospital has a birth reflections
service, where a midwife goes through your notes with you. It is worth asking even if a long time
has passed.

If your baby has died, we are so sorry. You can ask about that conversation too, whenever you feel
ready. In the UK, the charity Sands is there for you and for those close to you.
`,
  publishers: [
    "British Journal of Midwifery",
    "Cambridge University Hospitals NHS Foundation Trust",
    "Gloucestershire Maternity Voices",
    "Kent and Medway Local Maternity System",
    "Northern Care Alliance NHS Foundation Trust",
    "Royal College of Obstetricians and Gynaecologists",
    "Royal Free London NHS Foundation Trust",
    "Wirral University Teaching Hospital NHS Foundation Trust",
  ],
};
