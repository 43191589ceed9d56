import type { ReactNode } from "react";
import { Platform, View, type ViewProps } from "react-native";

/** Figures and pictures that a screen reader meets as one stop, and reads as `label`. */
export function Sentence({ label, ...props }: ViewProps & { label: string }): ReactNode {
  // In a browser, only a picture's name replaces what is inside it.
  return (
    <View
      {...props}
      accessible
      aria-label={label}
      role={Platform.OS === "web" ? "img" : undefined}
    />
  );
}
