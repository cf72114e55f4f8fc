import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { Scroll } from "@/components/Scroll";
import { Vignette } from "@/components/Vignette";
import { PICTURES } from "@/constants/pictures";
import { useSessionActive } from "@/lib/hooks/useSurgeControl";
import { themedStyles } from "@/lib/hooks/useTheme";

import { SurgeDock, useDockLayout } from "../labour/tracker/SurgeDock";

/** Carries the surge button, so that she can go on timing even if the tracker cannot be drawn. */
export function RecoveryScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const insets = useSafeAreaInsets();
  const timing = useSessionActive();
  const { clearance } = useDockLayout();
  const padding = { paddingTop: insets.top, paddingBottom: timing ? clearance : insets.bottom };
  return (
    <View style={[useStyles().ground, padding]}>
      <Scroll>
        <Vignette
          picture={PICTURES.labourWaiting}
          headingLevel={1}
          title="That screen stumbled"
          sentence={
            timing
              ? "Your record is safe, and the timer has kept going."
              : "Everything you saved is safe."
          }
        />
        <Button
          look="tinted"
          label={timing ? "Back to the tracker" : "Back to the start"}
          onPress={onRetry}
        />
      </Scroll>
      {timing && <SurgeDock />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { flex: 1, backgroundColor: palette.ground },
}));
