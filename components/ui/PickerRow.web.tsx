import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "./look";
import { chosenLabel, OptionPicker, type PickerRowProps } from "./OptionPicker";
import { TEXT_SIZES } from "./theme";
import { LabelledValue } from "./ValueRow";

/** In a browser, a transparent select lies over the row and takes its clicks and keys. */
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
    opacity: 0,
    cursor: "pointer",
    fontSize: TEXT_SIZES.body,
  },
  focused: { outlineWidth: 1, outlineStyle: "solid", outlineOffset: 4 },
});
