import type { Picker } from "@react-native-picker/picker";
import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { chosenLabel, OptionPicker, type PickerRowProps } from "./OptionPicker";
import { ValueRow } from "./ValueRow";

/** On Android, the row opens the dialog of a picker that is itself unseen. */
export function PickerRow<T extends string>({ testID, ...choice }: PickerRowProps<T>): ReactNode {
  const picker = useRef<Picker<T>>(null);
  return (
    <View>
      <ValueRow
        icon="expand-more"
        testID={testID}
        label={choice.label}
        value={chosenLabel(choice)}
        onPress={() => picker.current?.focus()}
      />
      <View aria-hidden style={styles.unseen}>
        <OptionPicker {...choice} ref={picker} prompt={choice.label} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", inset: 0, opacity: 0, pointerEvents: "none" },
});
