import type { ReactElement, ReactNode } from "react";

import type { Accent } from "@/constants/theme";
import { usePracticeRun } from "@/lib/hooks/usePracticeRun";
import { useValue } from "@/lib/hooks/useStore";
import type { PracticePlan } from "@/lib/rules/practice";

import { Button, ButtonRow } from "../Button";
import { Header } from "../Header";
import { Screen } from "../Screen";
import { Footer, Scroll } from "../Scroll";
import { SoundButton } from "../SoundButton";
import { type GuidePictureProps, PracticeGuide } from "./PracticeGuide";
import { WellDone } from "./WellDone";

type Props = {
  title: string;
  wash: Accent;
  plan: PracticePlan;
  drawPicture(props: GuidePictureProps): ReactNode;
  /** What she reads and chooses before Start. */
  children: ReactNode;
};

/** A breathing or pelvic session, from before Start to "Well done". */
export function PracticeScreen({ title, wash, plan, drawPicture, children }: Props): ReactElement {
  const run = usePracticeRun();
  const state = useValue(run.state$);
  return (
    <Screen wash={wash}>
      <Header title={title} action={state.stage !== "done" && <SoundButton />} />
      {state.stage === "ready" && (
        <>
          <Scroll focusable>{children}</Scroll>
          <Footer>
            <Button label="Start" onPress={() => run.start(plan)} />
          </Footer>
        </>
      )}
      {state.stage === "underway" && (
        <>
          <PracticeGuide plan={state.plan} stopwatch={state.stopwatch} drawPicture={drawPicture} />
          <Footer>
            <ButtonRow>
              <Button inRow look="tinted" label="End" onPress={run.end} />
              {state.stopwatch.pausedAt === undefined ? (
                <Button inRow icon="pause" label="Pause" onPress={run.pause} />
              ) : (
                <Button inRow icon="play" label="Resume" onPress={run.resume} />
              )}
            </ButtonRow>
          </Footer>
        </>
      )}
      {state.stage === "done" && <WellDone log={state.log} />}
    </Screen>
  );
}
