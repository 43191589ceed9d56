import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useApp } from "@/stores/hooks";

import { usePalette } from "../ui/look";

/** A bar down its parent's edge while the voice reads `topic`. */
export function ReadingMark({ topic }: { topic: string }): ReactNode {
  const { ink } = usePalette();
  const isBeingRead = useStore(useApp().voice, (voice) => voice.topic === topic);
  return isBeingRead && <View testID="being-read" style={[styles.bar, { backgroundColor: ink }]} />;
}

const styles = StyleSheet.create({
  bar: { position: "absolute", left: 6, top: 8, bottom: 8, width: 5 },
});
