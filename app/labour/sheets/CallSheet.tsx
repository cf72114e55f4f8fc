import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button, ButtonRow } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { RoundButton } from "@/components/RoundButton";
import { Sheet } from "@/components/Sheet";
import { WHEN_TO_CALL } from "@/constants/content/articles/when-to-call";
import { dial } from "@/lib/device/dialler";
import { useFullAccess } from "@/lib/hooks/useAccess";
import { useWall } from "@/lib/hooks/useClock";
import { usePregnancy } from "@/lib/hooks/usePregnancy";
import { usePref } from "@/lib/hooks/useStore";
import { useShortScreen } from "@/lib/hooks/useTheme";
import { SECOND } from "@/lib/rules/durations";
import { callFacts } from "@/lib/rules/labour/call";
import { dialString } from "@/lib/rules/phoneNumber";
import { pregnancyText } from "@/lib/rules/pregnancy";

import { useRoutes } from "../../navigation/routes";
import { Facts } from "../Facts";
import { useShareSummary } from "../useShareSummary";
import type { SessionProps } from "./sheet";

export function CallSheet({ session, show }: SessionProps): ReactElement {
  const routes = useRoutes();
  const pregnancy = usePregnancy();
  const shareSummary = useShareSummary();
  const facts = callFacts(session, useWall(SECOND), useFullAccess());
  const typedNumber = usePref("careTeamNumber");
  // On a short screen the buttons move aside, so that the figures stay above the fold.
  const isShortScreen = useShortScreen();
  const [cannotDial, setCannotDial] = useState(false);

  const callCareTeam = async (): Promise<void> => {
    const number = dialString(typedNumber ?? "");
    if (number) setCannotDial(!(await dial(number)));
    else show({ kind: "number" });
  };
  const handleShare = (): void => shareSummary(session);

  return (
    <Sheet
      title="For the call"
      subtitle={pregnancy && `${pregnancyText(pregnancy)} pregnant`}
      headerAction={
        isShortScreen && (
          <RoundButton label="Call" icon="call" colour="terracotta" onPress={callCareTeam} />
        )
      }
    >
      {!isShortScreen && (
        <ButtonRow>
          <Button inRow look="tinted" icon="call" label="Call" onPress={callCareTeam} />
          <Button inRow look="tinted" label="Share Summary" onPress={handleShare} />
        </ButtonRow>
      )}
      {cannotDial && (
        <Notice text={`The call didn’t start. Your care team’s number is ${typedNumber}.`} />
      )}
      <View>
        <Facts facts={facts} />
        {isShortScreen && <Button look="tinted" label="Share Summary" onPress={handleShare} />}
        <Button
          look="plain"
          icon="book-outline"
          label={WHEN_TO_CALL.title}
          onPress={() => routes.navigate("Article", { articleId: WHEN_TO_CALL.id })}
        />
      </View>
    </Sheet>
  );
}
