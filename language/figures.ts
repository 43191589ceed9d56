import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/forecast/calendar";
import { remember } from "@/forecast/remember";

import type { Translate } from "./translator";

export const TEMP_UNITS = ["C", "F"] as const;
export const WIND_UNITS = ["kmh", "mph"] as const;
export const RAIN_UNITS = ["mm", "in"] as const;

export type Units = {
  tempUnit: (typeof TEMP_UNITS)[number];
  windUnit: (typeof WIND_UNITS)[number];
  rainUnit: (typeof RAIN_UNITS)[number];
};

/** Metric figures in the reader's units, for the eye or the ear. */
export type Figures = {
  number: (value: number) => string;
  temp: (celsius: number) => string;
  tempRange: (lowC: number, highC: number) => string;
  wind: (kmh: number) => string;
  rain: (mm: number) => string;
  percent: (value: number) => string;
  ago: (ms: number) => string;
};

type Measure = "degrees" | "percent" | "minutesAgo" | "hoursAgo" | "daysAgo";

export function figuresIn(
  t: Translate,
  { tempUnit, windUnit, rainUnit, decimalMark }: Units & { decimalMark: string },
  spoken: boolean,
): Figures {
  const voice = spoken ? "spoken" : "written";
  const measures = new Map<string, string>();

  function number(value: number, decimals?: number): string {
    const size = Math.abs(value);
    let amount = (decimals ? size.toFixed(decimals) : String(size)).replace(".", decimalMark);
    // A space cannot be mistaken for a decimal mark in any language, though a voice trips on it.
    if (size >= 10_000 && !spoken) amount = amount.replace(/\B(?=(\d{3})+\b)/g, "\u00a0");
    return value < 0 ? t(`figure.${voice}.minus`, { amount }) : amount;
  }

  function measure(unit: Measure | typeof windUnit | typeof rainUnit, value: number): string {
    if (Number.isNaN(value)) return t(`figure.${voice}.unknown`);
    return remember(measures, unit + value, () => {
      const amount = number(value, unit === "in" ? 2 : undefined);
      return t(`figure.${voice}.${unit}`, { amount, count: Math.abs(value) });
    });
  }

  const degrees = (celsius: number): number =>
    Math.round(tempUnit === "F" ? celsius * 1.8 + 32 : celsius);

  return {
    number,
    temp: (celsius) => measure("degrees", degrees(celsius)),
    tempRange(lowC, highC) {
      const ends = { low: number(degrees(lowC)), high: number(degrees(highC)) };
      if (spoken) return t("figure.spoken.range", ends);
      const pattern = degrees(lowC) < 0 ? "rangeBelowZero" : "range";
      return t(`figure.written.${pattern}`, { ...ends, unit: t(`settings.unit.${tempUnit}`) });
    },
    wind: (kmh) => measure(windUnit, Math.round(windUnit === "mph" ? kmh / 1.609344 : kmh)),
    rain(mm) {
      const [value, steps] = rainUnit === "in" ? [mm / 25.4, 100] : [mm, mm < 10 ? 10 : 1];
      // Real rain never rounds down to none.
      return measure(rainUnit, Math.max(Math.round(value * steps), Math.sign(value)) / steps);
    },
    percent: (value) => measure("percent", Math.round(value)),
    ago(ms) {
      if (ms < MINUTE_MS) return t("age.momentAgo");
      if (ms < HOUR_MS) return measure("minutesAgo", Math.floor(ms / MINUTE_MS));
      if (ms < 2 * DAY_MS) return measure("hoursAgo", Math.floor(ms / HOUR_MS));
      return measure("daysAgo", Math.floor(ms / DAY_MS));
    },
  };
}
