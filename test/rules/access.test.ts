import {
  applyTransaction,
  awaitsApproval,
  type Entitlement,
  hasAccess,
  longerLasting,
} from "@/lib/rules/access";
import { parseLocalTime } from "@/test/support/sessionBuilders";

const NOW = parseLocalTime("2025-06-01T09:00");
const ENTITLEMENT: Entitlement = {
  productId: "cradletide_full_access_12_months",
  transactionId: "first",
  purchasedAt: parseLocalTime("2024-03-10T09:00"),
  expiresAt: parseLocalTime("2025-03-10T09:00"),
  lastVerifiedAt: parseLocalTime("2024-03-10T09:00"),
};

function buildTransaction(transactionId: string, purchaseTime: string) {
  return { transactionId, purchasedAt: parseLocalTime(purchaseTime) };
}

describe("applyTransaction", () => {
  it.each([
    ["2024-03-10T09:00", "2025-03-10T09:00"],
    ["2024-02-29T09:00", "2025-02-28T09:00"],
    ["2024-01-31T23:59", "2025-01-31T23:59"],
  ])("expires a first purchase made at %s at %s", (purchaseTime, expected) => {
    const { expiresAt } = applyTransaction(undefined, buildTransaction("first", purchaseTime), NOW);
    expect(expiresAt).toBe(parseLocalTime(expected));
  });

  it.each([
    ["the old expiry while access is active", "2025-01-01T12:00", "2026-03-10T09:00"],
    ["the purchase time after expiry", "2025-05-01T12:00", "2026-05-01T12:00"],
  ])("starts a second term at %s", (_title, purchaseTime, expected) => {
    const transaction = buildTransaction("second", purchaseTime);
    expect(applyTransaction(ENTITLEMENT, transaction, NOW).expiresAt).toBe(
      parseLocalTime(expected),
    );
  });

  it.each([
    ["the stored transaction", "first", "2024-03-10T09:00"],
    ["the stored id with a later time", "first", "2025-05-01T12:00"],
    ["the stored time with a new id", "reissued", "2024-03-10T09:00"],
    ["an older transaction", "older", "2023-01-01T09:00"],
  ])("updates only lastVerifiedAt for %s", (_title, transactionId, purchaseTime) => {
    const transaction = buildTransaction(transactionId, purchaseTime);
    expect(applyTransaction(ENTITLEMENT, transaction, NOW)).toEqual({
      ...ENTITLEMENT,
      lastVerifiedAt: NOW,
    });
  });
});

describe("hasAccess", () => {
  it.each([
    ["2025-03-10T08:59:59.999", true],
    ["2025-03-10T09:00", false],
    ["2025-03-11T00:00", false],
  ])("at %s is %s", (time, expected) => {
    expect(hasAccess(ENTITLEMENT, parseLocalTime(time))).toBe(expected);
  });

  it("is false without an entitlement", () => {
    expect(hasAccess(undefined, NOW)).toBe(false);
  });
});

describe("awaitsApproval", () => {
  it.each([
    ["2025-06-08T08:59", true],
    ["2025-06-08T09:00", false],
  ])("for a request on 1 June at 09:00, at %s is %s", (time, expected) => {
    expect(awaitsApproval(NOW, parseLocalTime(time))).toBe(expected);
  });

  it("is false without a request", () => {
    expect(awaitsApproval(undefined, NOW)).toBe(false);
  });
});

describe("longerLasting", () => {
  const renewed = { ...ENTITLEMENT, expiresAt: parseLocalTime("2026-03-10T09:00") };

  it.each([
    [ENTITLEMENT, renewed],
    [renewed, ENTITLEMENT],
    [undefined, renewed],
    [renewed, undefined],
  ])("returns the entitlement with the later expiry (case %#)", (first, second) => {
    expect(longerLasting(first, second)).toBe(renewed);
  });
});
