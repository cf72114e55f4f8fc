import type { ReactElement } from "react";

import { useCover } from "@/components/cover";
import { RoundButton } from "@/components/RoundButton";
import { LinkRow, RowGroup, SwitchRow } from "@/components/Rows";
import { Sheet } from "@/components/Sheet";
import { useFullAccess } from "@/lib/hooks/useAccess";
import { useStore } from "@/lib/hooks/useStore";
import { usePalette } from "@/lib/hooks/useTheme";

import { useRoutes } from "../../navigation/routes";
import { useShareSummary } from "../useShareSummary";
import type { SessionProps } from "./sheet";

export function MenuButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <RoundButton
      label="Labour menu"
      testID="labour-menu"
      icon="ellipsis-horizontal"
      onPress={onPress}
    />
  );
}

/** `timing` is the active session, if there is one. */
export function MenuSheet({ timing }: { timing?: SessionProps }): ReactElement {
  const { setPrefs } = useStore();
  const { dismiss } = useCover();
  const { isNight } = usePalette();
  const routes = useRoutes();
  const locked = !useFullAccess();
  const shareSummary = useShareSummary();
  const leaveFor = (action: () => void) => (): void => {
    dismiss();
    action();
  };
  return (
    <Sheet title="Labour menu">
      <RowGroup>
        {timing && [
          <LinkRow
            key="note"
            icon="create-outline"
            accent="sage"
            label="Add Note"
            locked={locked}
            onPress={() => timing.show({ kind: "note" })}
          />,
          <LinkRow
            key="missed"
            icon="add"
            accent="sage"
            label="Add a missed surge"
            onPress={() => timing.show({ kind: "missedSurge" })}
          />,
          <LinkRow
            key="share"
            icon="share-outline"
            accent="sage"
            label="Share Summary"
            onPress={leaveFor(() => shareSummary(timing.session))}
          />,
          <LinkRow
            key="end"
            icon="flag-outline"
            accent="terracotta"
            label="End Session"
            onPress={() => timing.show({ kind: "end" })}
          />,
        ]}
        <LinkRow
          icon="albums-outline"
          accent="honey"
          label="Past Sessions"
          onPress={leaveFor(() => routes.navigate("PastSessions"))}
        />
        <SwitchRow
          icon="moon-outline"
          accent="honey"
          label="Night colours"
          on={isNight}
          onChange={(on) => setPrefs({ appearance: on ? "night" : "day" })}
        />
      </RowGroup>
    </Sheet>
  );
}
