import type { AppDriver } from "./appDriver";

/** Navigates through part of the app and calls `onScreen` at each screen, sheet and dialog. */
type ScreenFlow = (app: AppDriver, onScreen: (name: string) => Promise<void>) => Promise<void>;

/** Together these reach every screen. The screenshots and the accessibility audit share them. */
export const SCREEN_FLOWS: Record<string, ScreenFlow> = {
  async onboarding(app, onScreen) {
    await app.launch();
    for (const card of ["practise", "companion", "private"]) {
      await onScreen(card);
      await app.tapButtons("Continue");
    }
    await onScreen("about-you");
    await app.tapButtons(/^Due date/);
    await onScreen("due-date");
    await app.tapButtons("Close", "Continue");
    await onScreen("breathe");
    await app.tapButtons(/^Your practice/);
    await onScreen("no-practice");
    await app.tapButtons("Back");
    await app.selectTab("Labour");
    await onScreen("no-session");
    await app.selectMenuItem("Past Sessions");
    await onScreen("no-past-sessions");
    await app.tapButtons("Back", "Start Labour Session");
    await onScreen("new-session");
  },

  async free(app, onScreen) {
    await app.launch("access=free&surges=8&store=unreachable");
    await onScreen("tracker");
    await app.tapButtons("Surge Starts");
    await app.runClock(23);
    await onScreen("overlay");
    await app.tapButtons("Surge Ends");
    await onScreen("surge-detail");
    await app.getByTestId("sensation").click();
    await app.tapButtons("Purchase");
    await onScreen("paywall-unreachable");
    await app.tapButtons("Close", "Close");
    await app.selectTab("Affirmations");
    await onScreen("library");
    await app.selectTab("Mine");
    await onScreen("none-of-her-own");
    await app.selectTab("Foundation");
    await onScreen("foundation");
    await app.tapButtons(/^Slow Kegels/, "Start");
    await onScreen("practice-with-surge-bar");
  },

  async surge(app, onScreen) {
    await app.launch("access=full&sample");
    await onScreen("tracker");
    await app.tapButtons("Surge Starts");
    await app.runClock(3);
    await onScreen("overlay");
    await app.tapButtons("Surge Ends");
    await onScreen("keep-this-surge");
    await app.tapButtons("Discard");
    await onScreen("undo");
    await app.tapButtons("Surge Starts");
    await app.fastForwardClock(303);
    await onScreen("still-in-this-surge");
    await app.tapButtons("I forgot to stop it");
    await onScreen("forgotten");
    await app.fastForwardClock(30 * 60);
    await app.recordSurge(58);
    await app.getByTestId("sensation").click();
    await onScreen("surge-detail");
    await app.tapButtons("Adjust times", "1 minute later");
    await onScreen("adjust-times");
  },

  async menu(app, onScreen) {
    await app.launch("access=full&sample");
    await app.tapButtons("For the call");
    await onScreen("for-the-call");
    await app.tapButtons("Close", "Labour menu");
    await onScreen("menu");
    await app.tapButtons("Add Note");
    await onScreen("add-note");
    await app.tapButtons("On our way", "Save", /On our way$/);
    await onScreen("edit-note");
    await app.tapButtons("Close", "Labour menu", "Add a missed surge");
    await onScreen("missed-surge");
    await app.tapButtons("Close", "Labour menu", "End Session");
    await onScreen("end-session");
    await app.tapButtons("Baby is here");
    await onScreen("closing-card");
    await app.tapButtons("Adjust time of birth");
    await onScreen("time-of-birth");
    await app.tapButtons("Close", "Delete Session");
    await onScreen("delete-session");
    await app.tapButtons("Cancel", "Done", "Labour menu", "Past Sessions");
    await onScreen("past-sessions");
    await app.tapButtons(/Baby is here/);
    await onScreen("past-session");
  },

  async practice(app, onScreen) {
    await app.launch("access=expired");
    await app.tapButtons(/^4-7-8/);
    await onScreen("paywall");
    await app.tapButtons(/^Purchase/);
    await onScreen("before-breathing");
    await app.tapButtons("Start");
    await app.runClock(32);
    await onScreen("breathing");
    await app.tapButtons("Pause");
    await onScreen("paused");
    await app.tapButtons("End");
    await onScreen("well-done");
    await app.tapButtons("Done");
    await app.selectTab("Foundation");
    await app.tapButtons(/^Slow Kegels/);
    await onScreen("before-pelvic");
    await app.tapButtons("Start");
    await app.runClock(11);
    await onScreen("slow-kegels");
    await app.tapButtons("Back", /^The Elevator/, "Start");
    await app.runClock(4);
    await onScreen("elevator");
    await app.tapButtons("Back", /^Why the breath/);
    await onScreen("article");
  },

  async settings(app, onScreen) {
    await app.launch("access=full&sample");
    await app.selectMenuItem("End Session");
    await app.tapButtons("Stopped", "Done");
    await app.selectTab("Breathe");
    await onScreen("breathe");
    await app.tapButtons(/^Your practice/);
    await onScreen("practice-history");
    await app.tapButtons("Back");
    await app.selectTab("Affirmations");
    await onScreen("library");
    await app.selectTab("Mine");
    await onScreen("mine");
    await app.tapButtons(/^Warm light/);
    await onScreen("affirmation");
    await app.tapButtons("Edit");
    await app.getTextbox("Affirmation").fill("hi");
    await app.tapButtons("Save");
    await onScreen("editor");
    await app.tapButtons("Back");
    await onScreen("leave-unsaved");
    await app.tapButtons("Discard", "Settings");
    await onScreen("settings");
    await app.tapButtons(/^Care team/);
    await onScreen("care-team-number");
    await app.tapButtons("Close", "Restore purchase");
    await app.getButton("Delete all my data").scrollIntoViewIfNeeded();
    await onScreen("access");
    await app.tapButtons("Delete all my data");
    await onScreen("delete-everything");
    await app.tapButtons("Cancel", "About Cradletide");
    await onScreen("about");
  },

  async failures(app, onScreen) {
    await app.launch("access=free&surges=3&store=pending&delay=2000");
    await app.tapButtons(/^Averages/, "Purchase");
    await onScreen("paywall-busy");
    await app.runClock(2);
    await onScreen("paywall-pending");
    await app.page.evaluate(() => localStorage.setItem("cradletide/session/corrupt/a", "{"));
    await app.relaunch();
    await onScreen("unreadable-document");
    await app.tapButtons("OK");
    await app.page.evaluate("Storage.prototype.setItem = undefined");
    await app.recordSurge(50);
    await app.tapButtons("Close");
    await onScreen("write-failure");
    await app.selectMenuItem("Share Summary");
    await onScreen("shared-summary");
    await app.tapButtons("Close");
    // Makes `Icon` throw while rendering, and mutes React's report of that error.
    await app.page.evaluate(() => {
      Reflect.deleteProperty(String, "fromCodePoint");
      console.error = console.debug;
    });
    await app.tapButtons("Settings");
    await app.page.evaluate(() => {
      String.fromCodePoint = String.fromCharCode;
    });
    await onScreen("recovery");
  },
};
