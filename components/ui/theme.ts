import type { Level } from "@/advice/advice";
import type { Condition } from "@/advice/condition";
import type { Language } from "@/language/languages";

type Hex = `#${string}`;

export type Tone = "ink" | "muted" | "rain" | Level;
export type Palette = Record<Tone | "page" | "line", Hex>;

export const PALETTES: Record<"light" | "dark", Palette> = {
  dark: {
    page: "#000000",
    ink: "#FFFFFF",
    muted: "#A5A5AA",
    line: "#303033",
    good: "#7EDB9B",
    caution: "#FFC95C",
    poor: "#FF9287",
    unknown: "#A5A5AA",
    rain: "#86B6FF",
  },
  light: {
    page: "#FFFFFF",
    ink: "#000000",
    muted: "#5C5C62",
    line: "#DCDCE0",
    good: "#146C36",
    caution: "#8A5A00",
    poor: "#B3261E",
    unknown: "#5C5C62",
    rain: "#1D56B8",
  },
};

/** A gradient from `page` down to `bottom`. All on it is in one ink: a second would lose contrast. */
function gradient(page: Hex, bottom: Hex, ink: Hex): Palette & { bottom: Hex } {
  const levels = { good: ink, caution: ink, poor: ink, unknown: ink };
  return { page, bottom, ink, muted: ink, line: ink, rain: ink, ...levels };
}

export const CONDITION_COLOURS = {
  clear: gradient("#FFE885", "#FFBE3B", "#1A1400"),
  cloudy: gradient("#CDD2D9", "#9CA5B1", "#101317"),
  rain: gradient("#2C69D1", "#14337F", "#FFFFFF"),
  storm: gradient("#7449C6", "#38207A", "#FFFFFF"),
  snow: gradient("#F5FAFF", "#C3DEF7", "#0B1B2B"),
  fog: gradient("#EEEEEC", "#D0D2D3", "#161718"),
} satisfies Record<Condition, Palette>;

export function statusBarOn({ ink }: Palette): "light" | "dark" {
  return ink === PALETTES.dark.ink ? "light" : "dark";
}

export const TEXT_SIZES = {
  temperature: 80,
  verdict: 32,
  choice: 26,
  answer: 22,
  header: 20,
  body: 18,
  label: 16,
  small: 14,
} as const;

export const GUTTER = { weather: 24, choices: 36 } as const;
export const TOUCH_SIZE = 48;
/** A row of controls with its padding. */
export const BAR_HEIGHT = 56;
export const PHONE_WIDTH = 480;

export const TYPEFACE = "PublicSans_400Regular";

/** Public Sans has no Devanagari, so Hindi takes the system font. */
export function fontFor(language: Language): string | undefined {
  return language === "hi" ? undefined : TYPEFACE;
}
