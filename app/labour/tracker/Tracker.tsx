import { type ReactElement, useDeferredValue, useState } from "react";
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

/** Follows `session` at low priority, and not at all while the overlay hides the log. */
function useLogSession(session: LabourSession, isLogHidden: boolean): LabourSession {
  const [logSession, setLogSession] = useState(session);
  if (!isLogHidden && logSession !== session) setLogSession(session);
  return useDeferredValue(logSession);
}

export function Tracker({ session }: { session: LabourSession }): ReactElement {
  const { cover, isOverlayVisible, showSheet, showOverlay, dismissCover } =
    useTrackerCover(session);
  const { bottom, clearance } = useDockLayout();
  const { open, press } = useSurgeControl();
  const logSession = useLogSession(session, isOverlayVisible);
  const isLogHidden = useDeferredValue(isOverlayVisible);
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
