import type { ReactElement } from "react";

import { SectionHeading } from "@/components/Header";
import { IconDisc } from "@/components/IconDisc";
import { ListCard } from "@/components/ListCard";
import { Scroll } from "@/components/Scroll";
import { PATTERNS } from "@/constants/content/patterns";
import { formatPattern } from "@/lib/rules/exercises";

import { Greeting } from "./Greeting";
import { TabScreen } from "../navigation/TabScreen";
import { useLocks } from "../paywall/useLocks";

export function BreatheScreen(): ReactElement {
  const { locked, open } = useLocks();
  return (
    <TabScreen>
      <Scroll>
        <Greeting />
        <SectionHeading>Choose your breath</SectionHeading>
        {PATTERNS.map((pattern) => (
          <ListCard
            key={pattern.id}
            leading={<IconDisc icon={pattern.icon} accent={pattern.accent} />}
            title={pattern.name}
            lines={[formatPattern(pattern), pattern.purpose]}
            locked={locked && !pattern.free}
            onPress={() => open(["BreathingSession", { patternId: pattern.id }], pattern)}
          />
        ))}
      </Scroll>
    </TabScreen>
  );
}
