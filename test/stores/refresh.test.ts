import { buildReply } from "@/dev/weather/buildReply";
import { runApp } from "@/stores/lifecycle";
import { deletePlace, editPlace, switchPlace } from "@/stores/placeActions";
import { encode } from "@/stores/storage/format";

import { aFarm, aPlace, PHONE, savedAs } from "../support/records";
import { at, forecastOf } from "../support/weather";
import { open, settle } from "./open";

const ARUSHA = { latitude: -3.37, longitude: 36.68 };
const cached = (fetchedAt, place = aPlace()) =>
  savedAs({ places: [place, aFarm()], forecasts: [forecastOf({}, fetchedAt)] });

test.each([
  ["an hour old", at(5), 0],
  ["just over an hour old", at(5) - 1, 1],
  ["from the future, after the clock was set back", at(9), 1],
])("a cache %s makes the right number of requests", async (_, fetchedAt, requests) => {
  const { app, services } = await open(cached(fetchedAt));
  await Promise.all([
    app.forecasts.refreshIfStale("lisbon"),
    app.forecasts.refreshIfStale("lisbon"),
  ]);
  expect(services.fetch).toHaveBeenCalledTimes(requests);
});

test("a forecast that the widget has just fetched saves a request", async () => {
  const { app, services, world } = await open(cached(at(1)));
  world.stored["plainsky.forecast.lisbon"] = encode(forecastOf({}, at(5.5)));
  await app.forecasts.refreshIfStale("lisbon");
  expect(services.fetch).not.toHaveBeenCalled();
  expect(Date.parse(app.forecasts.getState().lisbon.forecast.fetchedAt)).toBe(at(5.5));
});

test("offline, the widget's newer forecast is taken up even though it is stale", async () => {
  const { app, services, world } = await open(cached(at(6, -2)));
  world.stored["plainsky.forecast.lisbon"] = encode(forecastOf({}, at(3)));
  services.fetch.mockRejectedValue(new Error("Offline"));
  await app.forecasts.refreshIfStale("lisbon");
  expect(Date.parse(app.forecasts.getState().lisbon.forecast.fetchedAt)).toBe(at(3));
});

test("a reply that ends before now does not replace the cache", async () => {
  const { app, services, world } = await open(cached(at(3)));
  services.fetch.mockResolvedValue(Response.json(buildReply({}, at(6, -9), "Europe/Lisbon")));
  await app.forecasts.refresh("lisbon");
  expect(app.forecasts.getState().lisbon.failure).toBe("service");
  expect(world.stored).toEqual(cached(at(3)));
});

describe("a place that follows the phone", () => {
  const following = () => open(cached(at(1), aPlace({ isCurrentLocation: true })));

  test("moves together with its forecast", async () => {
    const { app, world } = await following();
    world.position = ARUSHA;
    await app.forecasts.refresh("lisbon");
    const restarted = (await open(world.stored)).app;
    expect(restarted.places.find("lisbon")).toMatchObject({
      ...ARUSHA,
      timezone: "Africa/Dar_es_Salaam",
    });
    expect(restarted.forecasts.getState().lisbon.forecast).toMatchObject(ARUSHA);
  });

  test("stays where it was if the forecast cannot be had", async () => {
    const { app, services, world } = await following();
    const before = { ...world.stored };
    world.position = ARUSHA;
    services.fetch.mockRejectedValue(new Error("Offline"));
    await app.forecasts.refresh("lisbon");
    expect(world.stored).toEqual(before);
  });

  test("is not moved back by a reply that lands while an edit is being saved", async () => {
    const { app, services, world } = await following();
    world.position = { latitude: 39, longitude: -9 };
    services.storage.set.mockImplementation((key, text) =>
      settle().then(() => void (world.stored[key] = text)),
    );
    await Promise.all([
      app.forecasts.refresh("lisbon"),
      editPlace(app, "lisbon", { ...ARUSHA, isCurrentLocation: false, timezone: "" }),
    ]);
    expect(app.places.find("lisbon")).toMatchObject(ARUSHA);
  });

  test("keeps its last position when there is no fix", async () => {
    const { app, services } = await following();
    services.locator.peek.mockResolvedValue(null);
    await app.forecasts.refresh("lisbon");
    expect(services.fetch.mock.calls[0][0]).toContain("latitude=38.720");
  });
});

test("any other place never asks where the phone is", async () => {
  const { app, services } = await open(cached(at(1)));
  await app.forecasts.refresh("lisbon");
  expect(services.locator.peek).not.toHaveBeenCalled();
});

test("a place that is moved never shows the weather of where it was", async () => {
  const { app, services, world } = await open(cached(at(1)));
  const answer = services.fetch.getMockImplementation();
  let release;
  services.fetch.mockImplementationOnce(
    (...request) => new Promise((done) => (release = () => done(answer(...request)))),
  );
  services.fetch.mockRejectedValueOnce(new Error("Offline"));

  const late = app.forecasts.refresh("lisbon");
  await settle();
  await editPlace(app, "lisbon", ARUSHA);
  release();
  await late;
  await settle();
  expect(app.forecasts.getState().lisbon).toEqual({
    forecast: null,
    isRefreshing: false,
    failure: "service",
  });
  expect(world.stored).not.toHaveProperty(["plainsky.forecast.lisbon"]);
});

test("a farm pinned more exactly while offline keeps its week", async () => {
  const { app, services, world } = await open(cached(at(1)));
  services.fetch.mockRejectedValue(new Error("Offline"));
  await editPlace(app, "lisbon", { latitude: 38.726 });
  expect((await open(world.stored)).app.forecasts.getState().lisbon.forecast).not.toBeNull();
});

test("a sweep removes forecasts that are seven days old, orphaned or unreadable", async () => {
  const forecasts = [
    forecastOf({}, at(6, -7) + 1),
    forecastOf({}, at(6, -7), aFarm()),
    forecastOf({}, at(6), aPlace({ id: "gone" })),
  ];
  const { app, world } = await open({
    ...savedAs({ places: [aPlace(), aFarm(), aPlace({ id: "cut" })], forecasts }),
    "plainsky.forecast.cut": "{",
  });
  await app.forecasts.sweep();
  expect(Object.keys(world.stored).filter((key) => key.includes("forecast"))).toEqual([
    "plainsky.forecast.lisbon",
  ]);
});

test("a change of the phone's clock format is picked up", async () => {
  const { app, services } = await open(cached(at(6)));
  services.preferences.mockReturnValue({ ...PHONE, twelveHour: false });
  jest.useFakeTimers();
  const stop = runApp(app);
  await jest.advanceTimersByTimeAsync(2000);
  stop();
  jest.useRealTimers();
  expect(app.settings.getState().value.phone.twelveHour).toBe(false);
});

test.each([
  ["a fetch", (app) => app.forecasts.refresh("lisbon")],
  ["a switch", (app) => switchPlace(app, "lisbon")],
  ["a new language", (app) => app.settings.change({ language: "sw" })],
  ["a place's new mode", (app) => editPlace(app, "lisbon", { modeOverride: "farmer" })],
  ["a deletion", (app) => deletePlace(app, "farm")],
  ["Clear cache", (app) => app.forecasts.clear()],
])("the widget is redrawn after %s", async (_, act) => {
  const { app, services } = await open(cached(at(6)));
  expect(services.redrawWidget).not.toHaveBeenCalled();
  await act(app);
  await settle();
  expect(services.redrawWidget).toHaveBeenCalled();
});
