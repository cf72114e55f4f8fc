import type { Checked } from "@/lib/rules/text";

/** Returns the accepted value, or throws so that the test fails with the rejection reason. */
export function unwrapChecked<Value>(result: Checked<Value>): Value {
  if (!result.ok) throw new Error(`Expected an accepted result, got rejection: ${result.reason}`);
  return result.value;
}
