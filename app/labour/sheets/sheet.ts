import type { LabourSession, SessionNote } from "@/lib/rules/labour/session";

/** Which sheet is open over a session. */
export type SessionSheet =
  | { kind: "menu" | "call" | "number" | "missedSurge" | "end" }
  | { kind: "birthTime" | "resume" | "deleteSession" }
  | { kind: "surge" | "justEnded" | "keep" | "times"; surgeId: string }
  | { kind: "note"; note?: SessionNote };

export type ShowSheet = (sheet: SessionSheet) => void;

export type SessionProps = { session: LabourSession; show: ShowSheet };
