import { useIsFocused } from "expo-router";
import { Activity, type ReactNode } from "react";

/** Rests a hidden screen. There every row measures zero, and a FlashList would mount them all. */
export function WhileShown({ children }: { children: ReactNode }): ReactNode {
  return <Activity mode={useIsFocused() ? "visible" : "hidden"}>{children}</Activity>;
}
