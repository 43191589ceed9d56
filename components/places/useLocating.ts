import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";

import type { Position } from "@/forecast/forecast";
import type { LocationFault } from "@/services/services";
import { useApp } from "@/stores/hooks";

/** Asks for the phone's position, one request at a time. An answer that comes after leaving is dropped. */
export function useLocating(onAnswer: (answer: Position | LocationFault) => void | Promise<void>): {
  isLocating: boolean;
  locate: () => Promise<void>;
} {
  const { locator } = useApp().services;
  const [isLocating, setLocating] = useState(false);
  const pending = useRef<Promise<unknown> | null>(null);

  const settle = useCallback(() => {
    pending.current = null;
    setLocating(false);
  }, []);
  useFocusEffect(useCallback(() => settle, [settle]));

  async function locate(): Promise<void> {
    if (pending.current) return;
    const request = locator.ask();
    pending.current = request;
    setLocating(true);
    const answer = await request;
    if (pending.current !== request) return;
    await onAnswer(answer);
    settle();
  }

  return { isLocating, locate };
}
