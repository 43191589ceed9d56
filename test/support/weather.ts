import { buildReply, type HourWeather, type Weather } from "@/dev/weather/buildReply";
import { addDays, HOUR_MS } from "@/forecast/calendar";
import type { Forecast } from "@/forecast/forecast";
import { readReply } from "@/forecast/openMeteo/readReply";
import { outlookAt } from "@/forecast/outlook";

/** A Monday. */
export const TODAY = "2027-05-03";
export const TOMORROW = addDays(TODAY, 1);
export const LISBON = { latitude: 38.72, longitude: -9.14, timezone: "Europe/Lisbon" };

/** An instant on Lisbon's clock, `day` days from TODAY. */
export const at = (hour: number, day = 0) =>
  Date.parse(`${TODAY}T00:00+01:00`) + (day * 24 + hour) * HOUR_MS;

export const always = (values: Partial<HourWeather>): Weather => ({ hour: () => values });

/** The hours from `first` up to `end`, counted from the start of `day`. They may run past 24. */
export const during = (
  first: number,
  end: number,
  values: Partial<HourWeather>,
  day = 0,
): Weather => ({
  hour: (d, h) => (d - day) * 24 + h >= first && (d - day) * 24 + h < end && values,
});

/** Later layers win. */
export const layers = (...all: Weather[]): Weather => ({
  hour: (d, h) => Object.assign({}, ...all.map((weather) => weather.hour?.(d, h))),
  day: (d) => Object.assign({}, ...all.map((weather) => weather.day?.(d))),
});

export function forecastOf(
  weather: Weather = {},
  fetchedAt = at(6),
  place = { id: "lisbon", ...LISBON },
): Forecast {
  const { id: placeId, latitude, longitude, timezone } = place;
  return {
    ...readReply(buildReply(weather, fetchedAt, timezone)),
    placeId,
    latitude,
    longitude,
    source: "primary",
    fetchedAt: new Date(fetchedAt).toISOString(),
  };
}

export const outlookOf = (weather: Weather = {}, now = at(6), fetchedAt = now) =>
  outlookAt(forecastOf(weather, fetchedAt), now)!;
