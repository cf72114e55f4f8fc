import type { Entitlement } from "@/lib/rules/access";
import { createPurchases } from "@/lib/state/purchases";
import { DEFAULT_PREFS, type Prefs } from "@/lib/state/storage/format";
import { createValue } from "@/lib/state/value";
import { createBillingStub, STUB_PRICE } from "@/test/support/billingStub";
import { parseLocalTime } from "@/test/support/sessionBuilders";

const PURCHASED_AT = parseLocalTime("2024-03-10T09:00");
const EXPIRES_AT = parseLocalTime("2025-03-10T09:00");
const UNREACHABLE = { kind: "unreachable" };

function createFixture({ hasAdapter = true } = {}) {
  const billing = createBillingStub();
  const entitlement$ = createValue<Entitlement | undefined>(undefined);
  const prefs$ = createValue<Prefs>(DEFAULT_PREFS);
  const purchases = createPurchases({
    billing: hasAdapter ? billing : undefined,
    clock: { now: () => Date.now(), uses24Hours: () => true },
    entitlement$,
    prefs$,
    setPrefs: (change) => prefs$.set({ ...prefs$.get(), ...change }),
  });
  return { billing, entitlement$, prefs$, purchases };
}

beforeEach(() => {
  jest.useFakeTimers({ now: PURCHASED_AT });
});

afterEach(() => {
  jest.useRealTimers();
});

describe("purchase", () => {
  it("requests the product by its id", async () => {
    const { billing, purchases } = createFixture();
    const purchaseSpy = jest.spyOn(billing, "purchase");
    await purchases.purchase();
    expect(purchaseSpy.mock.calls).toEqual([["cradletide_full_access_12_months"]]);
  });

  it("sends one request for concurrent calls", async () => {
    const { billing, purchases } = createFixture();
    const purchaseSpy = jest.spyOn(billing, "purchase");
    await Promise.all([purchases.purchase(), purchases.purchase()]);
    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  it("grants 12 months", async () => {
    const { entitlement$, purchases } = createFixture();
    expect(await purchases.purchase()).toEqual({ kind: "granted", expiresAt: EXPIRES_AT });
    expect(entitlement$.get()).toMatchObject({ purchasedAt: PURCHASED_AT, expiresAt: EXPIRES_AT });
  });

  it.each(["pending", "cancelled", "unreachable"] as const)(
    "keeps the entitlement when %s",
    async (kind) => {
      const { billing, entitlement$, purchases } = createFixture();
      await purchases.purchase();
      const previousEntitlement = entitlement$.get();
      billing.next = kind;
      expect(await purchases.purchase()).toEqual({ kind });
      expect(entitlement$.get()).toBe(previousEntitlement);
    },
  );

  it("grants a purchase that succeeds after 25 seconds", async () => {
    const { billing, entitlement$, purchases } = createFixture();
    billing.delayMs = 25_000;
    const outcome = purchases.purchase();
    await jest.advanceTimersByTimeAsync(25_000);
    expect(await outcome).toEqual(UNREACHABLE);
    expect(entitlement$.get()?.expiresAt).toBe(parseLocalTime("2025-03-10T09:00:25"));
  });
});

describe("restore", () => {
  it("reports an account without a purchase", async () => {
    expect(await createFixture().purchases.restore()).toEqual({ kind: "nothingToRestore" });
  });

  it("leaves the expiry at 2025-03-10 after five restores", async () => {
    const { billing, entitlement$, purchases } = createFixture();
    billing.approve();
    jest.setSystemTime(parseLocalTime("2024-09-01T12:00"));
    for (let restoreCount = 0; restoreCount < 5; restoreCount++) await purchases.restore();
    expect(entitlement$.get()?.expiresAt).toBe(EXPIRES_AT);
  });

  it.each([
    ["2025-03-09T09:00", "granted"],
    ["2025-03-11T09:00", "ended"],
  ])("at %s reports the purchase as %s", async (time, kind) => {
    const { billing, purchases } = createFixture();
    billing.approve();
    jest.setSystemTime(parseLocalTime(time));
    expect(await purchases.restore()).toEqual({ kind, expiresAt: EXPIRES_AT });
  });
});

describe("consultStore", () => {
  it("returns the store's price", async () => {
    expect(await createFixture().purchases.consultStore()).toBe(STUB_PRICE);
  });

  it("grants a purchase that only the store has recorded", async () => {
    const { billing, entitlement$, purchases } = createFixture();
    billing.approve();
    await purchases.consultStore();
    expect(entitlement$.get()?.expiresAt).toBe(EXPIRES_AT);
  });
});

describe.each([
  ["purchase", "purchase", UNREACHABLE],
  ["restore", "restore", UNREACHABLE],
  ["consultStore", "status", undefined],
] as const)("%s: store failures", (action, adapterMethod, fallback) => {
  it("returns the fallback without an adapter", async () => {
    expect(await createFixture({ hasAdapter: false }).purchases[action]()).toEqual(fallback);
  });

  it("returns the fallback when the store is unreachable", async () => {
    const { billing, purchases } = createFixture();
    billing.next = "unreachable";
    expect(await purchases[action]()).toEqual(fallback);
  });

  it("returns the fallback when the adapter rejects", async () => {
    const { billing, purchases } = createFixture();
    billing[adapterMethod] = () => Promise.reject(new Error("Connection reset"));
    expect(await purchases[action]()).toEqual(fallback);
  });

  it("returns the fallback when the adapter throws synchronously", async () => {
    const { billing, purchases } = createFixture();
    billing[adapterMethod] = () => {
      throw new Error("Native module is not linked");
    };
    expect(await purchases[action]()).toEqual(fallback);
  });

  it("times out after exactly 20 seconds", async () => {
    const { billing, purchases } = createFixture();
    const onSettled = jest.fn();
    billing.delayMs = 60_000;
    void purchases[action]().then(onSettled);
    await jest.advanceTimersByTimeAsync(19_999);
    expect(onSettled).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onSettled).toHaveBeenCalledWith(fallback);
  });

  it("clears the timeout once the store responds", async () => {
    await createFixture().purchases[action]();
    await jest.advanceTimersByTimeAsync(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("pending approval", () => {
  it("records when approval was requested", async () => {
    const { billing, prefs$, purchases } = createFixture();
    billing.next = "pending";
    await purchases.purchase();
    expect(prefs$.get().approvalAskedAt).toBe(PURCHASED_AT);
  });

  it("replaces the pending state with an entitlement once approved", async () => {
    const { billing, entitlement$, prefs$, purchases } = createFixture();
    billing.next = "pending";
    await purchases.purchase();
    billing.approve();
    purchases.checkApproval();
    await jest.runAllTimersAsync();
    expect(entitlement$.get()?.expiresAt).toBe(EXPIRES_AT);
    expect(prefs$.get().approvalAskedAt).toBeUndefined();
  });

  it("stays pending while the store reports only an expired purchase", async () => {
    const { billing, prefs$, purchases } = createFixture();
    await purchases.purchase();
    jest.setSystemTime(parseLocalTime("2025-06-01T09:00"));
    billing.next = "pending";
    await purchases.purchase();
    await purchases.consultStore();
    expect(prefs$.get().approvalAskedAt).toBe(parseLocalTime("2025-06-01T09:00"));
  });

  it("does not query the store when nothing is pending", () => {
    const { billing, purchases } = createFixture();
    const statusSpy = jest.spyOn(billing, "status");
    purchases.checkApproval();
    expect(statusSpy).not.toHaveBeenCalled();
  });

  it("stops querying the store after 7 days", async () => {
    const { billing, purchases } = createFixture();
    const statusSpy = jest.spyOn(billing, "status");
    billing.next = "pending";
    await purchases.purchase();
    jest.setSystemTime(parseLocalTime("2024-03-17T09:00"));
    purchases.checkApproval();
    expect(statusSpy).not.toHaveBeenCalled();
  });
});
