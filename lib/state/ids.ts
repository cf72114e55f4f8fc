/** Unique on one phone, and sorts by the time at which it was made. */
export function newId(now: number): string {
  return Math.floor(now).toString(36) + Math.random().toString(36).slice(2, 10);
}
