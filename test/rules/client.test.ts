import { buildReply } from "@/dev/weather/buildReply";
import { DAY_MS } from "@/forecast/calendar";
import { clockAt } from "@/forecast/clock";
import { fetchForecast } from "@/forecast/openMeteo/fetchForecast";
import { findTowns } from "@/forecast/openMeteo/findTowns";
import { readReply } from "@/forecast/openMeteo/readReply";
import { outlookAt } from "@/forecast/outlook";

import { at, during, forecastOf, LISBON, TODAY } from "../support/weather";

const reply = () => buildReply({}, at(6), LISBON.timezone);
const ask = (fetch) =>
  fetchForecast(
    { fetch, now: () => at(6) },
    { id: "farm", latitude: -3.36671, longitude: 36.68333 },
  );
const placeIn = (timezone: string) => ({ id: "place", ...LISBON, timezone });

describe("the forecast request", () => {
  test("asks for a week and yesterday, at three decimals, in metric", async () => {
    const fetch = jest.fn(async (_url) => Response.json(reply()));
    await ask(fetch);
    const url = new URL(fetch.mock.calls[0][0]);
    expect(url.origin + url.pathname).toBe("https://api.open-meteo.com/v1/forecast");
    expect(Object.fromEntries(url.searchParams)).toEqual({
      latitude: "-3.367",
      longitude: "36.683",
      timezone: "auto",
      forecast_days: "7",
      past_days: "1",
      hourly:
        "temperature_2m,apparent_temperature,precipitation_probability,precipitation,wind_speed_10m,wind_gusts_10m,relative_humidity_2m,weather_code",
      daily:
        "temperature_2m_max,temperature_2m_min,precipitation_sum,precipitation_probability_max,wind_speed_10m_max,et0_fao_evapotranspiration,uv_index_max,weather_code,sunrise,sunset",
    });
  });

  const withHourly = (changes) =>
    Response.json({ ...reply(), hourly: { ...reply().hourly, ...changes } });
  test.each([
    ["an error status", () => Response.json({ error: true, reason: "Busy" }, { status: 429 })],
    ["a captive portal", () => new Response("<html>Sign in</html>")],
    ["a body that is cut off", () => new Response(JSON.stringify(reply()).slice(0, 4000))],
    ["columns of unequal length", () => withHourly({ precipitation: [0, 0] })],
    ["text in place of numbers", () => withHourly({ precipitation: Array(192).fill("0") })],
    ["nothing but nulls", () => withHourly({ temperature_2m: Array(192).fill(null) })],
  ])("fails on %s, without trying again", async (_, answer) => {
    const fetch = jest.fn(async () => answer());
    await expect(ask(fetch)).rejects.toThrow();
    expect(fetch).toHaveBeenCalledTimes(1);
  });

  test("gives up at ten seconds, even once the headers have come", async () => {
    jest.useFakeTimers();
    const failed = jest.fn();
    ask(async (_, { signal }) => ({
      ok: true,
      json: () => new Promise((_, reject) => signal.addEventListener("abort", reject)),
    })).catch(failed);
    await jest.advanceTimersByTimeAsync(9999);
    expect(failed).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(failed).toHaveBeenCalled();
    jest.useRealTimers();
  });
});

describe("a reply", () => {
  test("gives an hour the rain, chance, gusts and code that are stamped at its end", () => {
    const body = reply();
    const row = body.hourly.time.indexOf(`${TODAY}T13:00`);
    for (const [name, column] of Object.entries(body.hourly)) if (name !== "time") column[row] = 61;
    const [noon, one] = readReply(body).hourly.slice(row - 1);
    expect(noon).toEqual({
      time: `${TODAY}T12:00+01:00`,
      precipMm: 61,
      precipProb: 61,
      gustKmh: 61,
      weatherCode: 61,
      tempC: 20,
      feelsC: 20,
      windKmh: 12,
      humidity: 60,
    });
    expect(one).toMatchObject({ precipMm: 0, tempC: 61, feelsC: 61, windKmh: 61, humidity: 61 });
  });

  test("keeps what is missing unknown", () => {
    const body = buildReply(during(9, 10, { wind: null }), at(6), LISBON.timezone);
    delete body.daily.et0_fao_evapotranspiration;
    const { hourly, daily } = readReply(body);
    expect([hourly[33].windKmh, hourly.at(-1).precipMm, daily[1].et0Mm]).toEqual([
      null,
      null,
      null,
    ]);
  });

  test.each([
    ["2027-03-25", "2027-03-28", 23, 7],
    ["2027-10-28", "2027-10-31", 25, 5],
  ])("fetched on %s follows the clock change on %s", (fetched, changed, length, sunriseHour) => {
    const now = Date.parse(`${fetched}T12:00Z`);
    const day = outlookAt(forecastOf({}, now), now).day(changed);
    expect(day.hours).toHaveLength(length);
    expect(day.sunrise).toBe(sunriseHour * 60);
  });

  test("uses its own offset for a zone that the phone does not know", () => {
    const { hourly } = readReply({
      ...reply(),
      timezone: "Europe/Newtown",
      utc_offset_seconds: 10800,
    });
    expect(hourly[24].time).toBe(`${TODAY}T00:00+03:00`);
  });
});

describe("a place's clock", () => {
  const now = Date.parse("2027-05-03T22:10Z");
  test.each([
    ["Asia/Kolkata", "2027-05-04", 3 * 60 + 40],
    ["Asia/Kathmandu", "2027-05-04", 3 * 60 + 55],
    ["America/St_Johns", "2027-05-03", 19 * 60 + 40],
    ["Pacific/Kiritimati", "2027-05-04", 12 * 60 + 10],
  ])("in %s is the same with and without a forecast", (timezone, date, minutes) => {
    const place = placeIn(timezone);
    expect(clockAt(place, forecastOf({}, now, place), now)).toEqual({ date, minutes });
    expect(clockAt(place, null, now)).toEqual({ date, minutes });
  });

  test("goes by the sun until its zone is known", () => {
    expect(clockAt({ timezone: "", longitude: 45 }, null, now)).toEqual({
      date: "2027-05-04",
      minutes: 70,
    });
  });
});

describe("a stored forecast", () => {
  const forecast = forecastOf({}, at(0));
  test("drops the days that are over", () => {
    expect(outlookAt(forecast, at(6)).dates).toHaveLength(7);
    expect(outlookAt(forecast, at(6, 5)).dates).toEqual(["2027-05-08", "2027-05-09"]);
  });
  test("lasts until it is seven days old", () => {
    expect(outlookAt(forecast, at(0) + 7 * DAY_MS - 1)).not.toBeNull();
    expect(outlookAt(forecast, at(0) + 7 * DAY_MS)).toBeNull();
  });
});

describe("a name search", () => {
  test("sends what was typed as one parameter", async () => {
    const fetch = jest.fn(async (_url) => Response.json({ generationtime_ms: 0.4 }));
    expect(await findTowns(fetch, "A&count=1 #é", "sw")).toEqual([]);
    expect([...new URL(fetch.mock.calls[0][0]).searchParams]).toEqual([
      ["name", "A&count=1 #é"],
      ["count", "8"],
      ["language", "sw"],
    ]);
  });
  test("reads a coordinate that was left out as zero", async () => {
    const fetch = async () => Response.json({ results: [{ name: "Equator", longitude: 35.5 }] });
    expect(await findTowns(fetch, "Equator", "en")).toEqual([
      { name: "Equator", latitude: 0, longitude: 35.5, timezone: "" },
    ]);
  });
});
