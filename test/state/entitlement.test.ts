import type { Entitlement } from "@/lib/rules/access";
import { openEntitlement } from "@/lib/state/entitlement";
import { createTestDevice, flushWrites, hangForever } from "@/test/storage/support/testDevice";

jest.useFakeTimers();

const FIRST_TERM: Entitlement = {
  productId: "full-access",
  transactionId: "transaction-1",
  purchasedAt: Date.UTC(2027, 0, 1),
  expiresAt: Date.UTC(2028, 0, 1),
  lastVerifiedAt: Date.UTC(2027, 0, 1),
};
const SECOND_TERM = { ...FIRST_TERM, transactionId: "transaction-2", expiresAt: Date.UTC(2029, 0) };

function createSecureDevice(initial?: Entitlement) {
  const device = createTestDevice();
  const keychain = {
    json: initial ? JSON.stringify(initial) : null,
    readFault: undefined as "reject" | "hang" | undefined,
    writeFault: undefined as "reject" | "hang" | undefined,
  };
  async function injectFault(fault: "reject" | "hang" | undefined) {
    if (fault === "reject") throw new Error("Injected secure storage failure.");
    if (fault === "hang") await hangForever();
  }
  const secureStorage = {
    async getItem() {
      await injectFault(keychain.readFault);
      return keychain.json;
    },
    async setItem(_key: string, json: string) {
      await injectFault(keychain.writeFault);
      keychain.json = json;
    },
  };
  async function launchApp() {
    const app = await device.launchApp();
    let entitlement$: Awaited<ReturnType<typeof openEntitlement>> | undefined;
    void openEntitlement(secureStorage, app).then((opened) => (entitlement$ = opened));
    await flushWrites();
    if (!entitlement$) throw new Error("openEntitlement did not resolve.");
    return { ...app, entitlement$ };
  }
  async function launchOnboardedApp() {
    const app = await launchApp();
    app.setPrefs({ onboarded: true });
    await flushWrites();
    return app;
  }
  return { disk: device.disk, keychain, launchApp, launchOnboardedApp };
}

test("a purchase is written to secure storage", async () => {
  const { keychain, launchApp } = createSecureDevice();
  (await launchApp()).entitlement$.set(FIRST_TERM);
  await flushWrites();

  expect(JSON.parse(keychain.json!)).toEqual(FIRST_TERM);
});

test("readable secure storage takes precedence over the fallback copy", async () => {
  const { keychain, launchApp } = createSecureDevice();
  (await launchApp()).entitlement$.set(SECOND_TERM);
  await flushWrites();
  keychain.json = JSON.stringify(FIRST_TERM);

  expect((await launchApp()).entitlement$.get()).toEqual(FIRST_TERM);
});

test("Delete all my data keeps the Entitlement", async () => {
  const { launchApp } = createSecureDevice(FIRST_TERM);
  (await launchApp()).deleteAll();
  await flushWrites();

  expect((await launchApp()).entitlement$.get()).toEqual(FIRST_TERM);
});

test("Delete all my data leaves no fallback copy, also after a relaunch", async () => {
  const { disk, launchApp, launchOnboardedApp } = createSecureDevice(FIRST_TERM);
  (await launchOnboardedApp()).deleteAll();
  await flushWrites();
  await launchApp();

  expect(disk.size).toBe(0);
});

test("a corrupt stored value is repaired from the fallback copy", async () => {
  const { keychain, launchApp, launchOnboardedApp } = createSecureDevice(FIRST_TERM);
  await launchOnboardedApp();
  keychain.json = "{";

  expect((await launchApp()).entitlement$.get()).toEqual(FIRST_TERM);
  expect(JSON.parse(keychain.json)).toEqual(FIRST_TERM);
});

describe("when secure storage reads fail", () => {
  test.each(["reject", "hang"] as const)("the fallback copy grants access (%s)", async (fault) => {
    const { keychain, launchApp, launchOnboardedApp } = createSecureDevice(FIRST_TERM);
    await launchOnboardedApp();
    keychain.readFault = fault;

    expect((await launchApp()).entitlement$.get()).toEqual(FIRST_TERM);
  });

  test("without a fallback copy, access returns once a retry succeeds", async () => {
    const { keychain, launchApp } = createSecureDevice(FIRST_TERM);
    keychain.readFault = "reject";
    const { entitlement$ } = await launchApp();
    keychain.readFault = undefined;
    await flushWrites();

    expect(entitlement$.get()).toEqual(FIRST_TERM);
  });

  test("a restored shorter term does not overwrite the stored one", async () => {
    const { keychain, launchApp } = createSecureDevice(SECOND_TERM);
    keychain.readFault = "reject";
    const { entitlement$ } = await launchApp();
    entitlement$.set(FIRST_TERM);
    await flushWrites();
    keychain.readFault = undefined;
    await flushWrites();

    expect(entitlement$.get()).toEqual(SECOND_TERM);
    expect(JSON.parse(keychain.json!)).toEqual(SECOND_TERM);
  });
});

describe("when secure storage writes fail", () => {
  async function purchaseWithWriteFault(fault: "reject" | "hang") {
    const { keychain, launchApp } = createSecureDevice();
    const app = await launchApp();
    keychain.writeFault = fault;
    app.entitlement$.set(FIRST_TERM);
    await flushWrites();
    return { keychain, launchApp, app };
  }

  test("access is granted", async () => {
    const { app } = await purchaseWithWriteFault("reject");

    expect(app.entitlement$.get()).toEqual(FIRST_TERM);
  });

  test("the write is retried", async () => {
    const { keychain } = await purchaseWithWriteFault("reject");
    keychain.writeFault = undefined;
    await flushWrites();

    expect(JSON.parse(keychain.json!)).toEqual(FIRST_TERM);
  });

  test("the purchase survives a kill and is written at the next launch", async () => {
    const { keychain, launchApp } = await purchaseWithWriteFault("reject");
    keychain.writeFault = undefined;

    expect((await launchApp()).entitlement$.get()).toEqual(FIRST_TERM);
    expect(JSON.parse(keychain.json!)).toEqual(FIRST_TERM);
  });

  test("a hung write does not block a session write", async () => {
    const { app, launchApp } = await purchaseWithWriteFault("hang");
    app.timing.startSession();
    await flushWrites();

    expect((await launchApp()).sessions$.get()).toHaveLength(1);
  });
});
