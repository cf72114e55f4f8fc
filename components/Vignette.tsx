import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { PictureSet } from "@/constants/pictures";
import { SPACE } from "@/constants/theme";
import { useShortScreen } from "@/lib/hooks/useTheme";

import { RoundPicture } from "./Picture";
import { Scroll } from "./Scroll";
import { Text } from "./Text";

type Props = { picture: PictureSet; title: string; sentence: string; headingLevel?: 1 | 2 };

/** A centred picture, title and sentence: the top of an empty state or a closing card. */
export function Vignette({ picture, title, sentence, headingLevel = 2 }: Props): ReactElement {
  return (
    <View style={styles.vignette}>
      <RoundPicture of={picture} size={useShortScreen() ? 104 : 168} />
      <Text role="heading" aria-level={headingLevel} variant="stat" centred style={styles.title}>
        {title}
      </Text>
      <Text colour="soft" centred style={styles.sentence}>
        {sentence}
      </Text>
    </View>
  );
}

export function EmptyState(props: Props): ReactElement {
  return (
    <Scroll focusable>
      <Vignette {...props} />
    </Scroll>
  );
}

const styles = StyleSheet.create({
  vignette: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingBottom: SPACE.sm,
  },
  title: { marginTop: SPACE.sm },
  sentence: { maxWidth: 320 },
});
