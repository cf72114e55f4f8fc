import type { AppDriver } from "./appDriver";

/** Sets the due date from onboarding or Settings. `isoDate` is `YYYY-MM-DD`. */
export async function saveDueDate(app: AppDriver, isoDate: string): Promise<void> {
  await app.tapButtons(/^Due date/);
  await app.getTextbox("Due date").fill(isoDate);
  await app.tapButtons("Save");
}
