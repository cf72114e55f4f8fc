import type { HerRecord } from "@/lib/state/record";

/** Resolves once the writer has nothing left to write. */
export function whenSaved({ saving$ }: Pick<HerRecord, "saving$">): Promise<void> {
  return new Promise((resolve) => {
    if (saving$.get() === "saved") resolve();
    else saving$.onChange((status) => status === "saved" && resolve());
  });
}
