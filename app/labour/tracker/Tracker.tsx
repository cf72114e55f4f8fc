import { type ReactElement, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { RoundButton } from "@/components/RoundButton";
import { MagicTapView } from "@/lib/device/MagicTapView";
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

export function Tracker({ session }: { session: LabourSession }): ReactElement {
  const { cover, isOverlayVisible, showSheet, showOverlay, dismissCover } =
    useTrackerCover(session);
  const { bottom, clearance } = useDockLayout();
  const { open, press } = useSurgeControl();
  // The button and the cover render first; the log under them renders at low priority.
  const deferredSession = useDeferredValue(session);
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
          <SessionLog
            session={deferredSession}
            show={showSheet}
            header={
              <TrackerHero
                surges={deferredSession.surges}
                hidden={isLogHidden}
                onShowOverlay={showOverlay}
              />
            }
          />
        </View>
      </TabScreen>
    </MagicTapView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
