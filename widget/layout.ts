import type { WidgetContent } from "./content";

export type WidgetSize = { width: number; height: number };
type Layout = { rangeSize: number; messageSize: number; showsCard: boolean };

export const PADDING = { horizontal: 16, vertical: 10 };
const LARGE_HEIGHT = 170;

const TIGHTEST: Layout = { rangeSize: 18, messageSize: 14, showsCard: false };

/** Roomiest first. */
const LAYOUTS: Layout[] = [
  { rangeSize: 40, messageSize: 22, showsCard: true },
  { rangeSize: 32, messageSize: 18, showsCard: true },
  { rangeSize: 24, messageSize: 16, showsCard: true },
  { rangeSize: 32, messageSize: 18, showsCard: false },
  { rangeSize: 24, messageSize: 16, showsCard: false },
];

/**
 * A widget cannot measure its text, so this estimates it on the generous side.
 * A card shows whole or not at all: half of "Good 6–11 am. Check the sky first" would mislead.
 */
export function layoutFor(
  { message, weather }: WidgetContent,
  { width, height }: WidgetSize,
): Layout {
  function heightOf(text: string | undefined, fontSize: number): number {
    const perLine = (width - 2 * PADDING.horizontal) / (fontSize * 0.54);
    return Math.ceil((text?.length ?? 0) / perLine) * fontSize * 1.3;
  }
  const heading = heightOf("place", 14) * (weather?.age ? 2 : 1);

  const fits = ({ rangeSize, messageSize, showsCard }: Layout): boolean => {
    if (showsCard && height < LARGE_HEIGHT) return false;
    const card = showsCard ? heightOf(weather?.card, 15) : 0;
    const body = heightOf(weather?.range, rangeSize) + heightOf(message, messageSize) + card;
    return heading + body <= height - 2 * PADDING.vertical;
  };
  return LAYOUTS.find(fits) ?? TIGHTEST;
}
