import { createContext, use, useMemo } from "react";

import type { IsoDate } from "@/forecast/calendar";
import { type Style, type Words, wordsFor } from "@/language/words";

export const StyleContext = createContext<Style | null>(null);

export function useStyle(): Style {
  const style = use(StyleContext);
  if (!style) throw new Error("useStyle needs a StyleContext above it");
  return style;
}

/** `words` for the eye, and `aloud` for the voice and screen readers. */
export function useWords(today: IsoDate | null): { words: Words; aloud: Words } {
  const style = useStyle();
  return useMemo(
    () => ({ words: wordsFor(style, { today }), aloud: wordsFor(style, { today, spoken: true }) }),
    [style, today],
  );
}
