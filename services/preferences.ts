import { getCalendars, getLocales } from "expo-localization";

import { languageOf } from "@/language/languages";

import type { PhonePreferences } from "./services";

export function preferences(): PhonePreferences {
  const locales = getLocales();
  const [{ regionCode, temperatureUnit }] = locales;
  const known = locales.flatMap(({ languageTag: tag, decimalSeparator }) => {
    const language = languageOf(tag);
    return language ? [[language, decimalSeparator ?? undefined] as const] : [];
  });
  const is24Hour = getCalendars()[0].uses24hourClock;

  return {
    language: known[0]?.[0] ?? "en",
    decimalMarks: Object.fromEntries(known.reverse()),
    tempUnit: temperatureUnit === "fahrenheit" ? "F" : "C",
    windUnit: regionCode === "US" || regionCode === "GB" ? "mph" : "kmh",
    rainUnit: regionCode === "US" ? "in" : "mm",
    twelveHour: is24Hour === null ? isTwelveHourLocale() : !is24Hour,
  };
}

/** A browser does not tell its clock setting, so its locale stands in. */
function isTwelveHourLocale(): boolean {
  return new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hour12 ?? false;
}
