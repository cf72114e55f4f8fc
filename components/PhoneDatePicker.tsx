import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { usePalette } from "@/lib/hooks/useTheme";
import type { DatePickerProps } from "@/lib/state/services";

import { Button } from "./Button";
import { Sheet } from "./Sheet";

/** Android's picker is a system dialog, opened once and not drawn by the app. */
function AndroidDatePicker({ initial, onPick, onCancel }: DatePickerProps): null {
  const open = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: "date",
      value: initial,
      onValueChange: (_event, date) => onPick(date),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });
  useEffect(() => open(), []);
  return null;
}

function IosDatePicker({ title, initial, onPick }: DatePickerProps): ReactElement {
  const { isNight } = usePalette();
  const [date, setDate] = useState(initial);
  return (
    <Sheet title={title}>
      <DateTimePicker
        testID="date-picker"
        mode="date"
        display="spinner"
        value={date}
        onValueChange={(_event, picked) => setDate(picked)}
        themeVariant={isNight ? "dark" : "light"}
        style={styles.wheels}
      />
      <Button label="Save" onPress={() => onPick(date)} />
    </Sheet>
  );
}

export const PhoneDatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  wheels: { alignSelf: "center" },
});
