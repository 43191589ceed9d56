import * as v from "valibot";

import { MODES } from "@/advice/advice";
import { RAIN_UNITS, TEMP_UNITS, WIND_UNITS } from "@/language/figures";
import { LANGUAGES } from "@/language/languages";
import type { Style } from "@/language/words";
import type { PhonePreferences } from "@/services/services";

export const THEMES = ["phone", "light", "dark"] as const;
export const CLOCKS = ["phone", "h12", "h24"] as const;

export const SettingsSchema = v.object({
  language: v.picklist(LANGUAGES),
  defaultMode: v.picklist(MODES),
  tempUnit: v.picklist(TEMP_UNITS),
  windUnit: v.picklist(WIND_UNITS),
  rainUnit: v.picklist(RAIN_UNITS),
  speechRate: v.pipe(v.number(), v.minValue(0.5), v.maxValue(1.5)),
  theme: v.picklist(THEMES),
  clock: v.picklist(CLOCKS),
  activePlaceId: v.string(),
  /** Null follows the active place. */
  widgetPlaceId: v.nullable(v.string()),
  onboarded: v.boolean(),
  /** The phone's habits when last seen. Asking it is too slow for the first frame. */
  phone: v.object({
    twelveHour: v.boolean(),
    decimalMarks: v.record(v.picklist(LANGUAGES), v.string()),
  }),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export function defaultSettings(phone: PhonePreferences): Settings {
  return {
    language: phone.language,
    defaultMode: "city",
    tempUnit: phone.tempUnit,
    windUnit: phone.windUnit,
    rainUnit: phone.rainUnit,
    speechRate: 1,
    theme: "phone",
    clock: "phone",
    activePlaceId: "",
    widgetPlaceId: null,
    onboarded: false,
    phone: { twelveHour: phone.twelveHour, decimalMarks: phone.decimalMarks },
  };
}

export function styleOf(settings: Settings): Style {
  const { language, tempUnit, windUnit, rainUnit, clock, phone } = settings;
  const twelveHour = clock === "phone" ? phone.twelveHour : clock === "h12";
  const decimalMark = phone.decimalMarks[language];
  return { language, tempUnit, windUnit, rainUnit, twelveHour, decimalMark };
}
