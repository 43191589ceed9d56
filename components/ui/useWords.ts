import { createContext, use } from "react";

import type { IsoDate } from "@/forecast/calendar";
import { remember } from "@/forecast/remember";
import { type Style, type Words, wordsFor } from "@/language/words";

/** `words` for the eye, and `aloud` for the voice and screen readers. */
type Wording = { words: Words; aloud: Words };

export const StyleContext = createContext<Style | null>(null);

export function useStyle(): Style {
  const style = use(StyleContext);
  if (!style) throw new Error("useStyle needs a StyleContext above it");
  return style;
}

/** Shared by all components, so that each figure is put into words once. */
const wordings = new WeakMap<Style, Map<IsoDate | null, Wording>>();

export function useWords(today: IsoDate | null): Wording {
  const style = useStyle();
  return remember(
    remember(wordings, style, () => new Map()),
    today,
    () => ({
      words: wordsFor(style, { today }),
      aloud: wordsFor(style, { today, spoken: true }),
    }),
  );
}
