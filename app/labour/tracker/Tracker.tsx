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
  const { cover, overlayUp, show, dismiss } = useTrackerCover(session);
  const { bottom, clearance } = useDockLayout();
  const { open, press } = useSurgeControl();
  // A tap is answered by the button and its cover; what lies beneath them catches up afterwards.
  const beneath = useDeferredValue(session);
  const hidden = useDeferredValue(overlayUp);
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
              onPress={() => show({ kind: "call" })}
            />
            <MenuButton onPress={() => show({ kind: "menu" })} />
          </>
        }
        cover={cover}
        onDismiss={dismiss}
        dock={{ view: <SurgeDock />, height: clearance }}
      >
        <View style={[styles.fill, { marginBottom: clearance - bottom }]}>
          <SessionLog
            session={beneath}
            show={show}
            header={<TrackerHero surges={beneath.surges} hidden={hidden} />}
          />
        </View>
      </TabScreen>
    </MagicTapView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
