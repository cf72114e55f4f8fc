import type { AppDriver } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import { expectAverages, expectNewestSurges } from "./support/tracker";

const SESSION_CARD = "5 March 2027, Stopped, 2 surges · 7 min";
const SURGE_ROWS = ["2 | 2:41 am | 1:00 | 4:00", "1 | 2:37 am | 1:00 | –"];

async function launchPastSessions(app: AppDriver, access: "free" | "full"): Promise<void> {
  await app.launch(`access=${access}&surges=2`);
  await app.selectMenuItem("End Session");
  await app.tapButtons("Stopped", "Done");
  await app.selectMenuItem("Past Sessions");
}

test.describe("a past session with full access", () => {
  test.beforeEach(async ({ app }) => {
    await launchPastSessions(app, "full");
    await app.tapButtons(SESSION_CARD);
  });

  test("opens with its chart, averages and surges", async ({ app }) => {
    await expect(app.page.getByRole("img", { name: "A picture of" })).toHaveAccessibleName(
      "A picture of 2 surges timed from 2:37 am to 2:44 am",
    );
    await expectAverages(app, { duration: "1:00", gap: "4:00" });
    await expectNewestSurges(app, SURGE_ROWS);
  });

  test("can be shared", async ({ app }) => {
    await app.tapButtons("Share Summary");

    const summary = await app.readSharedText();
    expect(summary).toContain("Stopped: 2:44 am");
    expect(summary).toContain("Start to start, about: 4 min");
    expect(summary).toContain("#2 at 2:41 am, lasted 1:00, gap 4:00");
  });

  test("can be deleted", async ({ app }) => {
    await app.tapButtons("Delete Session", "Delete");

    await expect(app.getByText("No past sessions")).toBeVisible();
  });

  test("can be reopened with Carry on timing", async ({ app }) => {
    await app.tapButtons("Carry on timing");

    await expect(app.getByTestId("surge-start")).toBeVisible();
    await expectNewestSurges(app, SURGE_ROWS);
  });
});

test.describe("a past session on the free tier", () => {
  test.beforeEach(async ({ app }) => {
    await launchPastSessions(app, "free");
  });

  test("is locked, and opens after a purchase", async ({ app }) => {
    await app.tapButtons(`${SESSION_CARD}, locked`, /^Purchase/);

    await expectNewestSurges(app, SURGE_ROWS);
  });

  test("can be deleted from the list", async ({ app }) => {
    await app.tapButtons("Delete the session of 5 March 2027", "Delete");

    await expect(app.getByText("No past sessions")).toBeVisible();
    await expect.poll(() => app.readDocuments("session")).toEqual([]);
  });

  test("can be reopened from the empty Labour tab", async ({ app }) => {
    await app.tapButtons("Back", "Carry on timing");

    await expectNewestSurges(app, SURGE_ROWS);
  });
});
