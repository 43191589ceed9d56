import type { ReactNode } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { useApp } from "@/stores/hooks";

import { TOUCH_SIZE } from "./theme";

export type TouchProps = Omit<PressableProps, "style" | "onPress" | "aria-label"> & {
  /** What a screen reader calls it. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** Every control is one of these, so none lacks a name, a role, a haptic or room for a thumb. */
export function Touch({ label, onPress, style, role = "button", ...props }: TouchProps): ReactNode {
  const { services } = useApp();

  function press(): void {
    services.tick();
    onPress();
  }

  // react-native-web gives the space bar to buttons only.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== " ") return;
    event.preventDefault();
    press();
  }

  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      onPress={press}
      {...(Platform.OS === "web" && (role === "radio" || role === "tab") && { onKeyDown })}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
  },
  pressed: { opacity: 0.55 },
});
