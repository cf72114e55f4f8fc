import { type ReactElement, startTransition, useDeferredValue, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AnimationPreloader } from "@/components/AnimationPreloader";
import { RoundButton } from "@/components/RoundButton";
import { MagicTapView } from "@/lib/device/MagicTapView";
import { OccludedContext } from "@/lib/hooks/useInFront";
import { useStayAwake } from "@/lib/hooks/useStayAwake";
import { useSurgeControl } from "@/lib/hooks/useSurgeControl";
import type { LabourSession } from "@/lib/rules/labour/session";

import { SurgeCues } from "./SurgeCues";
import { SurgeDock, useDockLayout } from "./SurgeDock";
import { TrackerHero } from "./TrackerHero";
import { useTrackerCover } from "./useTrackerCover";
import { TabScreen } from "../../navigation/TabScreen";
import { SessionLog } from "../log/SessionLog";
import { MenuButton } from "../sheets/MenuSheet";

/** Follows `session` in a transition of its own, and not at all while `isPaused`. */
function useLogSession(session: LabourSession, isPaused: boolean): LabourSession {
  const [logSession, setLogSession] = useState(session);
  useEffect(() => {
    if (!isPaused) startTransition(() => setLogSession(session));
  }, [isPaused, session]);
  return logSession;
}

export function Tracker({ session }: { session: LabourSession }): ReactElement {
  const { cover, isOverlayVisible, showSheet, showOverlay, dismissCover } =
    useTrackerCover(session);
  const { bottom, clearance } = useDockLayout();
  const { open, press } = useSurgeControl();
  const isLogHidden = useDeferredValue(isOverlayVisible);
  // `isLogHidden` lags by one render, so Surge Detail opens before the log updates.
  const logSession = useLogSession(session, isOverlayVisible || isLogHidden);
  useStayAwake(true);

  return (
    <MagicTapView onMagicTap={press} style={styles.fill}>
      {open && <SurgeCues startAt={open.startAt} />}
      <TabScreen
        actions={
          <>
            <RoundButton
              label="For the call"
              icon="call-outline"
              onPress={() => showSheet({ kind: "call" })}
            />
            <MenuButton onPress={() => showSheet({ kind: "menu" })} />
          </>
        }
        cover={cover}
        onDismiss={dismissCover}
        dock={{ view: <SurgeDock />, height: clearance }}
      >
        <View style={[styles.fill, { marginBottom: clearance - bottom }]}>
          <OccludedContext value={isLogHidden}>
            <SessionLog
              session={logSession}
              show={showSheet}
              header={<TrackerHero surges={logSession.surges} onShowOverlay={showOverlay} />}
            />
          </OccludedContext>
        </View>
      </TabScreen>
      <AnimationPreloader />
    </MagicTapView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
