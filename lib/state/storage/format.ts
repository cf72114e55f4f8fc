import * as v from "valibot";

import type { Entitlement } from "@/lib/rules/access";
import { type Collection, THEMES } from "@/lib/rules/affirmations";
import { type LabourSession, MAX_SENSATION, MIN_SENSATION } from "@/lib/rules/labour/session";
import { MAX_ROUNDS, MIN_ROUNDS, type PracticeLog } from "@/lib/rules/practice";
import { fromCalendarDay } from "@/lib/rules/pregnancy";

/** Raise it only with a migration. A new field with a default needs neither: see docs/storage.md. */
export const FORMAT = 1;

export type Schema<Data> = v.GenericSchema<unknown, Data>;

const LAST_DATE = 8.64e15;

const time = v.custom<number>((value) => typeof value === "number" && Math.abs(value) <= LAST_DATE);
const flag = v.optional(v.boolean());
const optionalText = v.optional(v.string());

function wholeNumber(min: number, max = Infinity): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const entitlementSchema: Schema<Entitlement> = v.object({
  productId: v.string(),
  transactionId: v.string(),
  purchasedAt: time,
  expiresAt: time,
  lastVerifiedAt: time,
});

export const prefsSchema = v.object({
  name: optionalText,
  dueDate: v.optional(
    v.pipe(
      v.string(),
      v.isoDate(),
      v.check((day) => !Number.isNaN(fromCalendarDay(day).getTime())),
    ),
  ),
  careTeamNumber: optionalText,
  hapticsOn: v.optional(v.boolean(), true),
  soundOn: v.optional(v.boolean(), false),
  appearance: v.optional(v.picklist(["system", "day", "night"]), "system"),
  defaultRounds: v.optional(wholeNumber(MIN_ROUNDS, MAX_ROUNDS), 6),
  onboarded: v.optional(v.boolean(), false),
  favouritesHintSeen: flag,
  /** The unreadable documents that she has been told about. */
  toldUnreadable: v.optional(v.array(v.string())),
  approvalAskedAt: v.optional(time),
  /** Consulted only while secure storage cannot be read. */
  spareEntitlement: v.optional(entitlementSchema),
});

export type Prefs = v.InferOutput<typeof prefsSchema>;

export const DEFAULT_PREFS: Prefs = v.parse(prefsSchema, {});

export const affirmationsSchema: Schema<Collection> = v.object({
  own: v.array(
    v.object({
      id: v.string(),
      text: v.string(),
      theme: v.optional(v.picklist(THEMES)),
      createdAt: time,
      updatedAt: time,
    }),
  ),
  favouriteIds: v.array(v.string()),
});

export const practiceSchema: Schema<PracticeLog[]> = v.array(
  v.object({
    id: v.string(),
    kind: v.picklist(["breathing", "pelvic"]),
    refId: v.string(),
    startedAt: time,
    durationSec: v.number(),
    roundsDone: v.number(),
  }),
);

export const sessionSchema: Schema<LabourSession> = v.pipe(
  v.object({
    id: v.string(),
    startedAt: time,
    endedAt: v.optional(time),
    state: v.picklist(["active", "birth", "stopped"]),
    closingCardOpen: flag,
    surges: v.array(
      v.object({
        id: v.string(),
        sessionId: v.string(),
        startAt: time,
        endAt: v.optional(time),
        sensation: v.optional(wholeNumber(MIN_SENSATION, MAX_SENSATION)),
        note: optionalText,
        durationUnknown: flag,
        breakBefore: flag,
      }),
    ),
    notes: v.array(v.object({ id: v.string(), sessionId: v.string(), at: time, text: v.string() })),
  }),
  v.check(({ state, surges }) => {
    const open = surges.findIndex(({ endAt }) => endAt === undefined);
    return open === -1 || (state === "active" && open === surges.length - 1);
  }),
);
