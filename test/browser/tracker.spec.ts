import { expect, test } from "./support/fixtures";

test("acceptance check 1: the timer survives a force-quit", async ({ app }) => {
  await app.launch("access=free");
  await app.selectTab("Labour");
  await app.tapButtons("Start Labour Session");
  await app.runClock(1);
  await app.tapButtons("Surge Starts");
  await app.fastForwardClock(40);

  await app.relaunch();
  await app.tapButtons("Surge Ends", "Close");

  await expect(app.getByTestId("surge-row")).toHaveCount(1);
  await expect(app.getByTestId("surge-row")).toContainText("0:40");
});
