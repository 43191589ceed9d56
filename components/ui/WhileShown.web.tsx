import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Freeze } from "react-freeze";

/**
 * Rests a hidden screen. There every row measures zero, and a FlashList would mount them all.
 * Not React's Activity: under that, FlashList crashes when its data shrinks.
 */
export function WhileShown({ children }: { children: ReactNode }): ReactNode {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
