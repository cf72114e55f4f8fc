import { expect, test } from "./support/fixtures";
import { expectFacts } from "./support/tracker";

test("For the call gives the pregnancy, counts, averages and latest notes", async ({ app }) => {
  await app.launch("access=full&sample&surges=20");
  await app.selectMenuItem("Add Note");
  await app.tapButtons("Waters broke", "Save");

  await app.tapButtons("For the call");

  await expect(app.getByText("39 weeks and 2 days pregnant")).toBeVisible();
  await expectFacts(app, [
    "Timing since | 1:25 am (1 h 19 min)",
    "Timed in the last 10 minutes | 2 surges",
    "Timed in the last hour | 15 surges",
    "Lasting about | 1 min",
    "Start to start, about | 4 min",
    "Waters broke | 2:44 am",
  ]);
});

test("For the call qualifies a count when timing began inside its window", async ({ app }) => {
  await app.launch("access=free&surges=4");

  await app.tapButtons("For the call");

  await expectFacts(app, [
    "Timing since | 2:29 am (15 min)",
    "Timed in the last 10 minutes | 2 surges",
    "Timed in the last hour | 4 surges | Timing only began at 2:29 am",
  ]);
});

test.describe("after 30 untimed minutes, For the call", () => {
  test.beforeEach(async ({ app }) => {
    await app.launch("access=free&surges=20");
    await app.fastForwardClock(27 * 60);
  });

  test("gives the last timed surge instead of a count of zero", async ({ app }) => {
    await app.tapButtons("For the call");

    await expectFacts(app, [
      "Timing since | 1:25 am (1 h 46 min)",
      "Last surge timed | 2:41 am (30 min ago)",
      "Timed in the last hour | 8 surges | Nothing timed since 2:41 am",
    ]);
  });

  test("counts an open surge and says when timing resumed", async ({ app }) => {
    await app.tapButtons("Surge Starts");
    await app.getByTestId("lower-overlay").click();

    await app.tapButtons("For the call");

    await expectFacts(app, [
      "Timing since | 1:25 am (1 h 46 min)",
      "Timed in the last 10 minutes | 1 surge | Timing resumed at 3:11 am",
      "Timed in the last hour | 9 surges | Timing resumed at 3:11 am",
    ]);
  });
});

test.describe("Call without a saved number", () => {
  const NUMBER_FIELD = "Care team’s number";

  test.beforeEach(async ({ app }) => {
    await app.launch("access=free&surges=2");
    await app.tapButtons("For the call", "Call");
  });

  test("saves a formatted number, then dials its digits", async ({ app }) => {
    await app.getTextbox(NUMBER_FIELD).fill("+44 (0)20 7946-0123");
    await app.tapButtons("Save");
    const dialledUrls = await app.page.evaluateHandle(() => {
      const urls: string[] = [];
      // Cancels the navigation, so the tel: URL never reaches the operating system.
      navigation.addEventListener("navigate", (event) => {
        urls.push(event.destination.url);
        event.preventDefault();
      });
      return urls;
    });

    await app.tapButtons("Call");

    await expect.poll(() => dialledUrls.jsonValue()).toEqual(["tel:+442079460123"]);
  });

  test("rejects text that cannot be dialled", async ({ app }) => {
    await app.getTextbox(NUMBER_FIELD).fill("the labour ward");
    await app.tapButtons("Save");

    await expect(app.getAlert()).toContainText("That can’t be dialled yet.");
  });

  test("keeps a partial number as a draft when a surge interrupts", async ({ app }) => {
    await app.getTextbox(NUMBER_FIELD).fill("020 79");

    await app.recordSurge(40);
    await app.tapButtons("Close", "For the call", "Call");

    await expect(app.getTextbox(NUMBER_FIELD)).toHaveValue("020 79");
  });
});

test("For the call links to the article on when to call", async ({ app }) => {
  await app.launch("access=free&surges=2");

  await app.tapButtons("For the call", "When to call your care team");
  await expect(app.getHeading("When to call your care team")).toBeVisible();
  await app.tapButtons("Back");

  await expect(app.getDialog("For the call")).toBeVisible();
});

test("the free summary has the call's facts and the log, without averages", async ({ app }) => {
  await app.launch("access=free&surges=3");

  await app.selectMenuItem("Share Summary");

  expect((await app.readSharedText()).split("\n")).toEqual([
    "Labour summary",
    "As of Friday 5 March, 2:44 am",
    "",
    "Timing since: 2:33 am (11 min)",
    "Timed in the last 10 minutes: 2 surges",
    "Timed in the last hour: 3 surges. Timing only began at 2:33 am.",
    "",
    "Newest first. Gaps run start to start.",
    "#3 at 2:41 am, lasted 1:00, gap 4:00",
    "#2 at 2:37 am, lasted 1:00, gap 4:00",
    "#1 at 2:33 am, lasted 1:00",
    "",
    "Timed with Cradletide. Always follow your care team’s guidance.",
  ]);
});
