/** Runs a comfort, such as a sound or a buzz, whose failure must never disturb timing. */
export async function quietly(comfort: () => unknown): Promise<void> {
  try {
    await comfort();
  } catch {
    // There is nothing that she could do about it, and the screen shows the same thing.
  }
}
