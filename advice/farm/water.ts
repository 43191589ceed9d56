import type { Day } from "@/forecast/timeline";

import { type Phrase, phrase } from "../advice";
import {
  type AreaUnit,
  type Crop,
  cropCoefficient,
  type Method,
  seasonDay,
  SEASONS,
} from "./crops";

export const SQUARE_METRES: Record<AreaUnit, number> = { m2: 1, ha: 10_000, acre: 4046.86 };
const EFFICIENCY: Record<Method, number> = { can: 0.75, drip: 0.9, sprinkler: 0.75, furrow: 0.6 };
export const CAN_LITRES = 10;
/** Nobody counts, or carries, more cans than this. */
const MOST_CANS = 50;

/** How much to give each crop on a day, or each square metre if no crop is set. */
export function waterAmounts(day: Day, crops: Crop[], onlyIfDry: boolean): Phrase[] {
  if (Number.isNaN(day.et0Mm + day.rainMm)) return [];
  const wording = onlyIfDry ? "ifDry" : "give";
  if (crops.length > 0) return crops.map((crop) => cropAmount(day, crop, wording));
  const litres = netMm(day, 1);
  return litres > 0 ? [phrase(`water.${wording}.anyCrop`, { count: roughly(litres) })] : [];
}

/** Whether crops are set, and the day's rain is enough for them all. */
export function isCovered(day: Day, crops: Crop[]): boolean {
  return (
    crops.length > 0 && crops.every((crop) => netMm(day, coefficientOf(crop, day) ?? NaN) <= 0)
  );
}

function cropAmount(day: Day, crop: Crop, wording: "give" | "ifDry"): Phrase {
  const about = { crop: crop.kind, day: day.date };
  const kc = coefficientOf(crop, day);
  if (kc === null) return phrase("water.seasonOver", about);

  const perMetre = netMm(day, kc) / EFFICIENCY[crop.method];
  if (perMetre <= 0) return phrase("water.covered", about);
  if (crop.area === null) {
    return phrase(`water.${wording}.perMetre`, { ...about, count: roughly(perMetre) });
  }

  const litres = perMetre * crop.area * SQUARE_METRES[crop.areaUnit];
  const cans = Math.max(1, Math.ceil(Math.round(litres) / CAN_LITRES));
  return crop.method === "can" && cans <= MOST_CANS
    ? phrase(`water.${wording}.cans`, { ...about, count: cans })
    : phrase(`water.${wording}.litres`, { ...about, count: roughly(litres) });
}

function coefficientOf(crop: Crop, day: Day): number | null {
  const season = SEASONS[crop.kind];
  const [start, mid, end] = season.kc;
  // Bare soil wetted by hand each day loses as much water as grass does.
  const kc = [crop.method === "can" ? Math.max(1, start) : start, mid, end] as const;
  return cropCoefficient({ ...season, kc }, seasonDay(crop, day.date));
}

/** Millimetres, which are litres per square metre. Very light rain never reaches the roots. */
function netMm({ et0Mm, rainMm }: Day, kc: number): number {
  return kc * et0Mm - (rainMm < 0.2 * et0Mm ? 0 : rainMm);
}

/** Whole litres, to two figures: the estimate is no better than that. */
function roughly(litres: number): number {
  return Math.max(1, Math.round(Number(litres.toPrecision(2))));
}
