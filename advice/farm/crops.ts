import { addDays, daysBetween, type IsoDate } from "@/forecast/calendar";

export const STAGES = ["young", "growing", "full", "ripening"] as const;
export const METHODS = ["can", "drip", "sprinkler", "furrow"] as const;
export const AREA_UNITS = ["m2", "ha", "acre"] as const;

export type Stage = (typeof STAGES)[number];
export type Method = (typeof METHODS)[number];
export type AreaUnit = (typeof AREA_UNITS)[number];

export type Season = {
  /** Crop coefficients: at the start, in mid-season and at the end. */
  kc: readonly [number, number, number];
  /** Days in each stage. A tree crop has none, and uses its mid-season water all year. */
  days?: readonly [number, number, number, number];
};

/** FAO Irrigation and Drainage Paper 56, tables 11 and 12. */
export const SEASONS = {
  maize: { kc: [0.3, 1.2, 0.35], days: [20, 35, 40, 30] },
  highlandMaize: { kc: [0.3, 1.2, 0.35], days: [30, 50, 60, 40] },
  beans: { kc: [0.4, 1.15, 0.35], days: [15, 25, 35, 20] },
  tomato: { kc: [0.6, 1.15, 0.8], days: [30, 40, 40, 25] },
  potato: { kc: [0.5, 1.15, 0.75], days: [25, 30, 45, 30] },
  onion: { kc: [0.7, 1.05, 0.75], days: [15, 25, 70, 40] },
  cabbage: { kc: [0.7, 1.05, 0.95], days: [25, 35, 25, 10] },
  wheat: { kc: [0.3, 1.15, 0.25], days: [15, 25, 50, 30] },
  sorghum: { kc: [0.3, 1.05, 0.55], days: [20, 35, 40, 30] },
  millet: { kc: [0.3, 1, 0.3], days: [15, 25, 40, 25] },
  groundnut: { kc: [0.4, 1.15, 0.6], days: [25, 35, 45, 25] },
  soybean: { kc: [0.4, 1.15, 0.5], days: [15, 15, 40, 15] },
  cassava: { kc: [0.3, 0.8, 0.3], days: [20, 40, 90, 60] },
  sweetPotato: { kc: [0.5, 1.15, 0.65], days: [15, 30, 50, 30] },
  cotton: { kc: [0.35, 1.17, 0.6], days: [30, 50, 60, 55] },
  banana: { kc: [0.5, 1.1, 1], days: [120, 90, 120, 60] },
  olderBanana: { kc: [1, 1.2, 1.1], days: [120, 60, 180, 5] },
  coffee: { kc: [0.9, 0.95, 0.95], days: undefined },
} as const satisfies Record<string, Season>;

export type CropKind = keyof typeof SEASONS;
export const CROP_KINDS = Object.keys(SEASONS) as CropKind[];

export type Planting = {
  kind: CropKind;
  /** Day 1 of the season, worked out from the stage that the farmer picked. */
  plantedOn: IsoDate;
};

export type Crop = Planting & { area: number | null; areaUnit: AreaUnit; method: Method };

export function seasonDay(crop: Planting, date: IsoDate): number {
  return daysBetween(crop.plantedOn, date) + 1;
}

/** The stage on a day of the season, and how much of it has gone by. Null once it is over. */
function growthOn({ days }: Season, day: number): { stage: Stage; done: number } | null {
  if (!days) return { stage: "full", done: 0 };
  let left = day;
  for (const [index, length] of days.entries()) {
    if (left <= length) return { stage: STAGES[index] as Stage, done: left / length };
    left -= length;
  }
  return null;
}

export function stageOn(crop: Planting, date: IsoDate): Stage | null {
  return growthOn(SEASONS[crop.kind], seasonDay(crop, date))?.stage ?? null;
}

/** A crop seen at some stage is taken to be halfway through it. */
export function plantingDate(kind: CropKind, stage: Stage, seenOn: IsoDate): IsoDate {
  const days: readonly number[] = SEASONS[kind].days ?? [];
  const index = STAGES.indexOf(stage);
  const before = days.slice(0, index).reduce((sum, length) => sum + length, 0);
  return addDays(seenOn, -Math.floor(before + (days[index] ?? 0) / 2));
}

/** FAO-56 equation 66. Null once the season is over. */
export function cropCoefficient(season: Season, day: number): number | null {
  const growth = growthOn(season, day);
  if (!growth) return null;
  const [start, mid, end] = season.kc;
  return {
    young: start,
    growing: start + growth.done * (mid - start),
    full: mid,
    ripening: mid + growth.done * (end - mid),
  }[growth.stage];
}
