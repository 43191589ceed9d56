import { type ReactNode, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { usePalette } from "./look";
import { chosenLabel, OptionPicker, type PickerRowProps } from "./OptionPicker";
import { TEXT_SIZES } from "./theme";
import { LabelledValue } from "./ValueRow";

/**
 * A see-through picker lies over the row and takes its taps and keys.
 * Opening one with `focus()` would rest on Android's legacy view manager commands.
 */
export function PickerRow<T extends string>(props: PickerRowProps<T>): ReactNode {
  const { ink } = usePalette();
  const [hasFocus, setFocus] = useState(false);
  return (
    <View style={hasFocus && [styles.focused, { outlineColor: ink }]}>
      <View aria-hidden>
        <LabelledValue icon="expand-more" label={props.label} value={chosenLabel(props)} />
      </View>
      <OptionPicker
        {...props}
        style={styles.select}
        onFocus={() => setFocus(true)}
        onBlur={() => setFocus(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  select: {
    position: "absolute",
    width: "100%",
    height: "100%",
    // TalkBack skips a view that is wholly transparent.
    opacity: Platform.OS === "android" ? 0.01 : 0,
    cursor: "pointer",
    fontSize: TEXT_SIZES.body,
  },
  focused: { outlineWidth: 1, outlineStyle: "solid", outlineOffset: 4 },
});
