import { Card } from "@/components/Card";
import { CoverContext } from "@/components/cover";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { SIZE } from "@/constants/theme";
import { useValue } from "@/lib/hooks/useStore";
import type { Value } from "@/lib/state/value";
import type { ReactElement } from "react";
import { Modal, StyleSheet, View } from "react-native";

/** Stands in for the system share sheet, by showing the text that would be sent. */
export function SharedText({ text$ }: { text$: Value<string | undefined> }): ReactElement | null {
  const text = useValue(text$);
  const dismiss = (): void => text$.set(undefined);
  if (text === undefined) return null;
  return (
    <Modal transparent aria-label="Share sheet" onRequestClose={dismiss}>
      <View style={styles.column}>
        <CoverContext value={{ dismiss, clearance: 0 }}>
          <Sheet title="Ready to share" subtitle="On a phone, this goes to the share sheet.">
            <Card>
              <Text testID="shared-text" selectable variant="small">
                {text}
              </Text>
            </Card>
          </Sheet>
        </CoverContext>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: SIZE.column, alignSelf: "center" },
});
