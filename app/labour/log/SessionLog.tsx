import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";

import { BottomFade } from "@/components/BottomFade";
import { List } from "@/components/List";
import { SPACE } from "@/constants/theme";
import { useFullAccess } from "@/lib/hooks/useAccess";
import { useUses24Hours } from "@/lib/hooks/useStore";
import { logEntries, type LogEntry } from "@/lib/rules/labour/log";
import type { LabourSession } from "@/lib/rules/labour/session";

import { BreakDivider, DayHeading, NoteLine } from "./LogLines";
import { ColumnHeadings, SurgeLine } from "./SurgeLine";
import { UndoBar } from "./UndoBar";
import type { ShowSheet } from "../sheets/sheet";

type Props = { session: LabourSession; header: ReactNode; show: ShowSheet };

/** A session's surges and notes, newest first, for the tracker and for a past session. */
export function SessionLog({ session, header, show }: Props): ReactElement {
  const locked = !useFullAccess();
  const uses24Hours = useUses24Hours();
  const list = useRef<FlashListRef<LogEntry>>(null);
  const entries = logEntries(session);

  // A new surge scrolls its row and the averages back into view.
  const newestSurgeId = session.surges.at(-1)?.id;
  useEffect(() => list.current?.scrollToTop(), [newestSurgeId]);

  const renderItem = ({ item }: { item: LogEntry }): ReactElement => {
    switch (item.kind) {
      case "surge":
        return <SurgeLine {...item.row} uses24Hours={uses24Hours} show={show} />;
      case "note":
        return <NoteLine note={item.note} locked={locked} uses24Hours={uses24Hours} show={show} />;
      case "break":
        return <BreakDivider seconds={item.seconds} />;
      case "day":
        return <DayHeading at={item.at} />;
    }
  };

  return (
    <>
      <UndoBar sessionId={session.id} />
      <List
        ref={list}
        data={entries}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.kind}
        renderItem={renderItem}
        ListHeaderComponent={
          <>
            {header}
            {entries.length > 0 && <ColumnHeadings />}
          </>
        }
      />
      <BottomFade height={SPACE.xl} />
    </>
  );
}
