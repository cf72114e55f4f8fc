import { openEntitlement } from "@/lib/state/entitlement";

import fixture from "./fixtures/format-1.json";
import { addAffirmation, addPracticeLog, EMPTY_STATE, getState } from "./support/scenarios";
import { createTestDevice, flushWrites } from "./support/testDevice";

jest.useFakeTimers();

const EXPECTED_ENTITLEMENT = {
  productId: "cradletide_full_access_12_months",
  transactionId: "transaction-1",
  purchasedAt: 1798761600000,
  expiresAt: 1830297600000,
  lastVerifiedAt: 1798761605000,
};

// Every release must open this fixture as it is. For a new format, add another fixture.
describe("format 1", () => {
  const launchFixture = () => createTestDevice(fixture.asyncStorage).launchApp();

  test("has no unreadable document", async () => {
    expect((await launchFixture()).unreadable$.get()).toEqual([]);
  });

  test("loads the preferences", async () => {
    expect((await launchFixture()).prefs$.get()).toEqual({
      name: "Zoë",
      dueDate: "2027-03-14",
      careTeamNumber: "020 7946 0000",
      hapticsOn: false,
      soundOn: true,
      appearance: "night",
      defaultRounds: 12,
      onboarded: true,
      favouritesHintSeen: true,
      toldUnreadable: ["cradletide/session/s0"],
      approvalAskedAt: 1798761000000,
      spareEntitlement: EXPECTED_ENTITLEMENT,
      entitlementSavePending: true,
    });
  });

  test("loads the affirmations", async () => {
    expect((await launchFixture()).affirmations$.get()).toEqual({
      own: [
        {
          id: "o1",
          text: "I’m ready 🌊",
          theme: "surge",
          createdAt: 1800000000000,
          updatedAt: 1800000060000,
        },
        { id: "o2", text: "I am strong", createdAt: 1800000120000, updatedAt: 1800000120000 },
      ],
      favouriteIds: ["calm-01", "o1"],
    });
  });

  test("loads the practice logs", async () => {
    expect((await launchFixture()).practice$.get()).toEqual([
      {
        id: "l1",
        kind: "breathing",
        refId: "box",
        startedAt: 1801000000000,
        durationSec: 32,
        roundsDone: 2,
      },
      {
        id: "l2",
        kind: "pelvic",
        refId: "elevator",
        startedAt: 1801000100000,
        durationSec: 84,
        roundsDone: 3,
      },
    ]);
  });

  test("loads the newest revision of each session that has no tombstone", async () => {
    expect((await launchFixture()).sessions$.get()).toEqual([
      {
        id: "s1",
        startedAt: 1802000000000,
        endedAt: 1802000600000,
        state: "stopped",
        surges: [],
        notes: [],
      },
      {
        id: "s2",
        startedAt: 1803000000000,
        endedAt: 1803009000000,
        state: "birth",
        closingCardOpen: true,
        surges: [
          {
            id: "u1",
            sessionId: "s2",
            startAt: 1803000010000,
            endAt: 1803000068000,
            sensation: 7,
            note: 'In the bath\n"Easier"',
            breakBefore: false,
          },
          {
            id: "u2",
            sessionId: "s2",
            startAt: 1803002000000,
            endAt: 1803002400000,
            durationUnknown: true,
            breakBefore: true,
          },
        ],
        notes: [{ id: "n1", sessionId: "s2", at: 1803001000000, text: "Called the midwife" }],
      },
      {
        id: "s3",
        startedAt: 1804000000000,
        state: "active",
        surges: [{ id: "u3", sessionId: "s3", startAt: 1804000030000 }],
        notes: [],
      },
    ]);
  });

  test("loads the Entitlement from secure storage", async () => {
    const entries: Record<string, string> = fixture.secureStorage;
    const secureStorage = {
      getItem: async (key: string) => entries[key] ?? null,
      setItem: jest.fn(),
    };
    const entitlement$ = await openEntitlement(secureStorage, await createTestDevice().launchApp());

    expect(entitlement$.get()).toEqual(EXPECTED_ENTITLEMENT);
  });

  test("loads nothing beside the delete-all tombstone", async () => {
    const device = createTestDevice({ ...fixture.asyncStorage, "cradletide/deleted": "true" });

    expect(getState(await device.launchApp())).toEqual(EMPTY_STATE);
  });
});

test("missing preferences take their defaults", async () => {
  const json = '{"format":1,"revision":1,"data":{}}';
  const app = await createTestDevice({ "cradletide/prefs/p1/a": json }).launchApp();

  expect(app.prefs$.get()).toEqual({
    hapticsOn: true,
    soundOn: false,
    appearance: "system",
    defaultRounds: 6,
    onboarded: false,
  });
  expect(app.unreadable$.get()).toEqual([]);
});

test.each([
  { key: "cradletide/prefs/p1/a", objectCount: 2 },
  { key: "cradletide/affirmations/f1/a", objectCount: 3 },
  { key: "cradletide/practice/l1/a", objectCount: 2 },
  { key: "cradletide/session/s2/a", objectCount: 4 },
] as const)("a rewrite of $key preserves unknown fields", async ({ key, objectCount }) => {
  // Adds a field to every object but the envelope.
  const json = fixture.asyncStorage[key].replace(/(?!^)\{/g, '{"futureField":1,');
  const device = createTestDevice({ [key]: json });
  const app = await device.launchApp();
  app.setPrefs({ name: "Amara" });
  addAffirmation(app, "I am calm");
  addPracticeLog(app, "l3");
  app.sessions$.get().forEach(app.editing.putAwayClosingCard);
  await flushWrites();

  expect(device.disk.get(key)).not.toBe(json);
  expect(device.disk.get(key)!.match(/futureField/g)).toHaveLength(objectCount);
});
