import type { AppDriver } from "./appDriver";

export async function openMineSegment(app: AppDriver): Promise<void> {
  await app.selectTab("Affirmations");
  await app.selectTab("Mine");
}

/** Opens the editor from the Mine segment and enters `text`. */
export async function draftOwnAffirmation(app: AppDriver, text: string): Promise<void> {
  await app.getByTestId("add-affirmation").click();
  await app.getTextbox("Affirmation").fill(text);
}

export async function saveOwnAffirmation(app: AppDriver, text: string): Promise<void> {
  await draftOwnAffirmation(app, text);
  await app.tapButtons("Save");
}
