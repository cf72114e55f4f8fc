import { type ReactElement, useState } from "react";

import { BreathingCircle } from "@/components/BreathingCircle";
import { Card } from "@/components/Card";
import { RestingOrb } from "@/components/Orb";
import { PracticeIntro } from "@/components/practice/PracticeIntro";
import { PracticeScreen } from "@/components/practice/PracticeScreen";
import { RoundsPicker } from "@/components/RoundsPicker";
import { Text } from "@/components/Text";
import { BREATHING_COMFORT, PATTERNS } from "@/constants/content/patterns";
import { usePref } from "@/lib/hooks/useStore";
import { byId } from "@/lib/rules/byId";
import { lengthText } from "@/lib/rules/durations";
import { formatPattern } from "@/lib/rules/exercises";
import { planSeconds, type PracticePlan } from "@/lib/rules/practice";

import type { RouteProps } from "../navigation/routes";

export function BreathingSessionScreen({ route }: RouteProps<"BreathingSession">): ReactElement {
  const pattern = byId(PATTERNS, route.params.patternId);
  const [rounds, setRounds] = useState(usePref("defaultRounds"));
  const plan: PracticePlan = {
    kind: "breathing",
    refId: pattern.id,
    phases: pattern.phases,
    rounds,
  };
  return (
    <PracticeScreen
      title={pattern.name}
      wash="terracotta"
      plan={plan}
      drawPicture={(picture) => <BreathingCircle {...picture} />}
    >
      <PracticeIntro
        drawPicture={(size) => <RestingOrb size={size} />}
        heading={formatPattern(pattern)}
        about={pattern.about}
      />
      <Card>
        <RoundsPicker
          rounds={rounds}
          caption={lengthText(planSeconds(plan))}
          onChange={setRounds}
        />
      </Card>
      <Text variant="small" colour="soft" centred>
        {BREATHING_COMFORT}
      </Text>
    </PracticeScreen>
  );
}
