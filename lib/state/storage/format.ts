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

/** Preserves unknown fields, which a later release may have written, but omits them from the type. */
function extensibleObject<Entries extends v.ObjectEntries>(
  entries: Entries,
): Schema<v.InferOutput<v.ObjectSchema<Entries, undefined>>> {
  return v.looseObject(entries);
}

export const entitlementSchema: Schema<Entitlement> = extensibleObject({
  productId: v.string(),
  transactionId: v.string(),
  purchasedAt: time,
  expiresAt: time,
  lastVerifiedAt: time,
});

export const prefsSchema = extensibleObject({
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
  /** Fallback, used only if the secure storage read fails or `entitlementSavePending` is set. */
  spareEntitlement: v.optional(entitlementSchema),
  /** Set while secure storage does not yet hold `spareEntitlement`. */
  entitlementSavePending: flag,
});

export type Prefs = v.InferOutput<typeof prefsSchema>;

export const DEFAULT_PREFS: Prefs = v.parse(prefsSchema, {});

export const affirmationsSchema: Schema<Collection> = extensibleObject({
  own: v.array(
    extensibleObject({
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
  extensibleObject({
    id: v.string(),
    kind: v.picklist(["breathing", "pelvic"]),
    refId: v.string(),
    startedAt: time,
    durationSec: v.number(),
    roundsDone: v.number(),
  }),
);

/** Only an active session's last surge may be open. Rejecting a violation would lose the session. */
function closeStaleSurges(session: LabourSession): LabourSession {
  const openIndex = session.state === "active" ? session.surges.length - 1 : -1;
  const surges = session.surges.map((surge, index) =>
    surge.endAt === undefined && index !== openIndex
      ? { ...surge, endAt: surge.startAt, durationUnknown: true }
      : surge,
  );
  return { ...session, surges };
}

export const sessionSchema: Schema<LabourSession> = v.pipe(
  extensibleObject({
    id: v.string(),
    startedAt: time,
    endedAt: v.optional(time),
    state: v.picklist(["active", "birth", "stopped"]),
    closingCardOpen: flag,
    surges: v.array(
      extensibleObject({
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
    notes: v.array(
      extensibleObject({ id: v.string(), sessionId: v.string(), at: time, text: v.string() }),
    ),
  }),
  v.transform(closeStaleSurges),
);
