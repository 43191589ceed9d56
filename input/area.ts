import type { AreaUnit } from "@/advice/farm/crops";
import { SQUARE_METRES } from "@/advice/farm/water";

import { tidy, withWesternDigits } from "./text";

export const MAX_HECTARES = 1000;

type AreaReading =
  | { area: number | null; fault?: undefined }
  | { fault: "notANumber" | "tooLarge" }
  | { fault: "ambiguous"; whole: string; fraction: string };

/** "1,000" is a thousand in some countries and one in others. */
const AMBIGUOUS = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three, or India's groups of two, with a different mark before any decimals. */
const GROUPED = /^[1-9]\d{0,2}([., ])(?:\d{2,3}\1)*\d{3}(?:(?!\1)[.,]\d+)?$/;

/** Reads an area as people type it. Nothing typed is no area. */
export function readArea(typed: string, unit: AreaUnit): AreaReading {
  const text = withWesternDigits(tidy(typed));
  if (text === "") return { area: null };

  const [, before, mark, after] = AMBIGUOUS.exec(text) ?? [];
  if (before && mark && after) {
    const fraction = areaText(Number(`${before}.${after}`), mark);
    return { fault: "ambiguous", whole: before + after, fraction };
  }

  const groupMark = GROUPED.exec(text)?.[1];
  const digits = groupMark ? text.replaceAll(groupMark, "") : text;
  const area = PLAIN.test(digits) ? Number(digits.replace(",", ".")) : 0;
  if (area === 0) return { fault: "notANumber" };
  return area * SQUARE_METRES[unit] > MAX_HECTARES * SQUARE_METRES.ha
    ? { fault: "tooLarge" }
    : { area };
}

/** An area written so that `readArea` has no question about it. */
export function areaText(area: number, decimalMark: string): string {
  const text = String(area).replace(".", decimalMark);
  return AMBIGUOUS.test(text) ? `${text}0` : text;
}
