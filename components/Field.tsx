import { type ReactElement, useState } from "react";
import { TextInput, type TextInputProps, View, type ViewStyle } from "react-native";

import { CORNER, FONT, type Palette, SIZE, SPACE, TYPE } from "@/constants/theme";
import { themedStyles, usePalette } from "@/lib/hooks/useTheme";

import { Message } from "./Message";
import { Text } from "./Text";

type Props = TextInputProps & {
  label: string;
  /** For a field whose sheet or placeholder already says what it is. */
  labelHidden?: boolean;
  error?: string;
};

export function fieldSurface(palette: Palette): ViewStyle {
  return {
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.field,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  };
}

export function Field({ label, labelHidden, error, style, ...input }: Props): ReactElement {
  const styles = useStyles();
  const { quiet, terracotta, isNight } = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!labelHidden && (
        <Text variant="overline" colour="quiet">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={quiet}
        cursorColor={terracotta}
        keyboardAppearance={isNight ? "dark" : "light"}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, input.multiline && styles.lines, focused && styles.focused, style]}
        {...input}
      />
      <Message colour="error" text={error} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: SPACE.sm },
  input: {
    ...fieldSurface(palette),
    // No line height: iOS would push a single line of input off centre.
    fontFamily: FONT.text,
    fontSize: TYPE.body.fontSize,
    color: palette.main,
  },
  lines: { maxHeight: 160, textAlignVertical: "top" },
  focused: { borderColor: palette.terracotta, outlineStyle: "solid", outlineWidth: 0 },
}));
