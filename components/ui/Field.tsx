import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { Announced } from "./Announced";
import { useLook } from "./look";
import { Caption } from "./Text";
import { TEXT_SIZES, TOUCH_SIZE } from "./theme";

type Props = TextInputProps & { label: string; error?: string; ref?: Ref<TextInput> };

export function Field({ label, error, ...props }: Props): ReactNode {
  const { palette, fontFamily } = useLook();
  const { ink, poor } = palette;
  return (
    <View>
      <Caption aria-hidden>{label}</Caption>
      <TextInput
        aria-label={label}
        cursorColor={ink}
        autoComplete="off"
        {...props}
        style={[styles.input, { color: ink, borderColor: error ? poor : ink, fontFamily }]}
      />
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message?: string }): ReactNode {
  if (!message) return null;
  return (
    <Announced testID="field-error" size="label" tone="poor" style={styles.error}>
      {message}
    </Announced>
  );
}

const styles = StyleSheet.create({
  // The caret shows the focus, so a browser's outline is not needed.
  input: {
    minHeight: TOUCH_SIZE,
    padding: 0,
    fontSize: TEXT_SIZES.choice,
    borderBottomWidth: 1,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  error: { marginTop: 6 },
});
