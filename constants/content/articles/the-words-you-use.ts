import type { Article } from "@/lib/rules/articles";

export const THE_WORDS_YOU_USE: Article = {
  id: "the-words-you-use",
  title: "The words you use",
  free: false,
  body: `
You probably have words that make you wince, and others that you like the sound of. Birth comes with
a whole vocabulary, and you are about to hear a lot of it. You have some say in which words are used
around you.

## Why we say surge

Hypnobirthing leans towards gentle language. The best-known example is “surge”, which means exactly
the same as “contraction”. We use it in Cradletide because it suggests something that builds and
then falls away, like the sea.

You might prefer “wave” or “tightening”. You might find all of these a bit precious and want to call
a contraction a contraction. Use the one that comes naturally.

## Letting people know

Your midwife can only use your words if you share them. Say them when you meet, or put a line or two
at the top of your birth preferences.

- “I say surge for contraction. I’d like it if you did too.”
- “Please wait until a surge is over before asking me things, if you can.”
- “I like to be told things directly, with the numbers.”

If someone is coming with you, tell them too. In labour, a few soft words from them are usually
plenty. Let them know which ones you would welcome, and which would make you want to throw a pillow.

## The words you say to yourself

Affirmations are one of the usual parts of hypnobirthing practice. We can’t tell you that a sentence
will change anything about your labour. Think of one as something to keep you company, like a line
from a song.

If you would like to write your own, try this.

- Keep it short enough to say on one out-breath.
- Make it something you already believe, at least a little.
- Choose something that stays true however the birth goes.
- Say it aloud. If you feel silly, make it plainer.

> Start with what you would say to a friend you love.

## When plain words are best

You are always allowed to say that it hurts. In one small study of women who had learned
self-hypnosis, a few felt that midwives were misled by how calm they seemed. Staff can’t feel what
you feel, so they need to hear it from you.

When you ring your care team, or when something seems wrong, use the everyday words. Say “pain”,
“bleeding” and “contraction”. Say “I need help”.

You can ask for plainness in return. If a term is new to you, ask what it means. If you are told
that a risk is higher, ask how many women in a hundred it happens to.
`,
  publishers: [
    "BMC Pregnancy and Childbirth",
    "Gloucestershire Maternity Voices",
    "Hull University Teaching Hospitals NHS Trust",
    "Mid Cheshire Hospitals NHS Foundation Trust",
    "NCT",
    "Which? Birth Choice",
  ],
};
