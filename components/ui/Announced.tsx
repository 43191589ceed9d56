import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { Text, type TextProps } from "./Text";

/** Text that a screen reader says as soon as it appears or changes. */
export function Announced(props: TextProps & { children: string }): ReactNode {
  useAnnouncement(props.children);
  return <Text role="alert" {...props} />;
}

/** A browser announces by role or `aria-live`. iOS has neither, and Android's misses a new view. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    if (Platform.OS !== "web") AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
