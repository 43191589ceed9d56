import { readFileSync } from "node:fs";

import { screen } from "expo-router/testing-library";
import { AppRegistry, NativeModules } from "react-native";

import { encode, KEYS } from "@/stores/storage/format";
import { GLYPHS, ICON_FONT } from "@/widget/glyphs";

import { fakeServices } from "../../support/fakeServices";
import { aFarm, aPlace, savedAs } from "../../support/records";
import { always, at, during, forecastOf } from "../../support/weather";
import { launch, press } from "../launch";

// Only the native side is doubled: the library's own task and tree builder run.
const SMALL = { widgetName: "Today", widgetId: 1, width: 320, height: 130 };
const native = (NativeModules.AndroidWidget = {
  getWidgetInfo: jest.fn(async () => [SMALL]),
  drawWidgetById: jest.fn(),
});
const { redrawWidget, registerWidget } = jest.requireActual("@/services/widget");

const textsOf = ({ props, children = [] }) =>
  [(props.fontFamily !== ICON_FONT && props.text) || [], ...children.map(textsOf)].flat();
const drawn = () => native.drawWidgetById.mock.lastCall[0].light;
const withWidget = { replaced: (services) => ({ redrawWidget: () => redrawWidget(services) }) };

async function runTask({ services }, widgetAction = "WIDGET_ADDED", size = {}) {
  const register = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation(() => {});
  registerWidget(services);
  await register.mock.lastCall[1]()({ ...SMALL, ...size, widgetAction });
}

const STORM = always({ code: 95, chance: 90 });
const twoPlaces = (settings = {}, fetchedAt = at(6)) =>
  savedAs({
    settings,
    places: [aPlace(), aFarm()],
    forecasts: [
      forecastOf(during(14, 15, { temp: 27 }), fetchedAt),
      forecastOf(STORM, fetchedAt, aFarm()),
    ],
  });

beforeEach(() => native.drawWidgetById.mockClear());

test("acceptance 3: switching place changes the header, the data and the widget", async () => {
  await launch(twoPlaces(), withWidget);
  await press("Lisbon, change place");
  await press(/^Hill Farm/);
  expect(screen.getByTestId("place-switcher")).toHaveTextContent(/Hill Farm/);
  expect(screen.getByTestId("verdict")).toHaveTextContent("Storms most of the day");
  expect(textsOf(drawn())).toEqual([
    "Hill Farm",
    "Mon 3 May",
    "20° / 20°",
    "Storms most of the day",
  ]);
});

test("it has the condition's colour, a name for screen readers, and a tap that opens its place", async () => {
  const stored = twoPlaces({ widgetPlaceId: "farm" });
  await runTask(fakeServices(stored));
  expect(drawn().props).toMatchObject({
    backgroundGradient: { from: "#7449C6", to: "#38207A" },
    accessibilityLabel:
      "Hill Farm. Monday 3 May. Storms most of the day. High 20 degrees, low 20 degrees.",
    clickAction: "OPEN_URI",
  });
  await launch(stored, { url: drawn().props.clickActionData.uri.replace("plainsky://", "") });
  expect(screen.getByTestId("verdict")).toHaveTextContent("Storms most of the day");
});

const NO_FORECAST = "No forecast yet. Connect once to load this place.";
test.each([
  ["just added", twoPlaces(), ["Lisbon", "Mon 3 May", "27° / 20°", "Good day to be outside"]],
  ["no place", {}, ["Plainsky", "Open Plainsky to add a place"]],
  ["no cache", savedAs(), ["Lisbon", NO_FORECAST]],
  [
    "a cache of six hours",
    twoPlaces({}, at(0)),
    ["Lisbon", "Mon 3 May", "27° / 20°", "Good day to be outside"],
  ],
  [
    "a two-day-old cache",
    savedAs({ forecasts: [forecastOf(during(0, 24, { chance: 90, temp: 11 }, 2), at(6, -2))] }),
    ["Lisbon", "Mon 3 May", "Forecast from 2 days ago", "11° / 11°", "Rain likely most of the day"],
  ],
  ["an eight-day-old cache", twoPlaces({}, at(6, -8)), ["Lisbon", NO_FORECAST]],
  [
    "a deleted widget place",
    twoPlaces({ widgetPlaceId: "gone", activePlaceId: "farm" }),
    ["Hill Farm", "Mon 3 May", "20° / 20°", "Storms most of the day"],
  ],
  [
    "damaged storage",
    { [KEYS.settings]: "{", [KEYS.places]: "[1" },
    ["Plainsky", "Open Plainsky to see the weather"],
  ],
  [
    "Spanish and Fahrenheit",
    twoPlaces({ language: "es", tempUnit: "F" }),
    ["Lisbon", "Lun 3 de may", "81° / 68°", expect.stringMatching(/^Buen día/)],
  ],
])("with %s it draws something readable, and writes nothing", async (_, stored, texts) => {
  const phone = fakeServices(stored);
  await runTask(phone);
  expect(textsOf(drawn())).toEqual(texts);
  expect(phone.world.stored).toEqual(stored);
});

test("it draws even when storage throws", async () => {
  const phone = fakeServices();
  phone.services.storage.get.mockRejectedValue(new Error("Locked"));
  await runTask(phone, "WIDGET_UPDATE");
  expect(textsOf(drawn())).toEqual(["Plainsky", "Open Plainsky to see the weather"]);
});

test("the larger size adds the most important card", async () => {
  await runTask(fakeServices(twoPlaces({ activePlaceId: "farm" })), "WIDGET_RESIZED", {
    height: 220,
  });
  expect(textsOf(drawn()).at(-1)).toBe("Lightning: Leave open ground now.");
});

describe("on the system's schedule", () => {
  const following = (fetchedAt) =>
    fakeServices(
      savedAs({
        places: [aPlace({ isCurrentLocation: true })],
        forecasts: [forecastOf({}, fetchedAt)],
      }),
    );

  test.each([
    [at(3), "Good day to be outside"],
    [at(3) - 1, "Storms most of the day"],
  ])(
    "it refreshes only a forecast over three hours old, and never asks for a position",
    async (fetchedAt, verdict) => {
      const phone = following(fetchedAt);
      phone.world.weather = STORM;
      await runTask(phone, "WIDGET_UPDATE");
      expect(textsOf(drawn()).at(-1)).toBe(verdict);
      expect(phone.services.locator.peek).not.toHaveBeenCalled();
      expect(phone.services.locator.ask).not.toHaveBeenCalled();
    },
  );

  test("a failed refresh leaves the cache on show", async () => {
    const phone = following(at(-1));
    phone.services.fetch.mockRejectedValue(new Error("Offline"));
    await runTask(phone, "WIDGET_UPDATE");
    expect(textsOf(drawn())).toContain("Forecast from 7 h ago");
  });

  test.each([
    ["refreshed", (stored) => (stored["plainsky.forecast.lisbon"] = encode(forecastOf(STORM)))],
    ["cleared the cache", (stored) => delete stored["plainsky.forecast.lisbon"]],
    [
      "moved the place",
      (stored) =>
        (stored[KEYS.places] = encode([aPlace({ latitude: 1, isCurrentLocation: true })])),
    ],
    ["deleted the place", (stored) => (stored[KEYS.places] = encode([]))],
  ])("it writes nothing if the app has meanwhile %s", async (_, change) => {
    const phone = following(at(0));
    const answer = phone.services.fetch.getMockImplementation();
    phone.services.fetch.mockImplementation((...request) => {
      change(phone.world.stored);
      return answer(...request);
    });
    await runTask(phone, "WIDGET_UPDATE");
    expect(phone.services.fetch).toHaveBeenCalledTimes(1);
    expect(phone.services.storage.set).not.toHaveBeenCalled();
  });
});

test("a widget that throws does not break a refresh", async () => {
  native.getWidgetInfo.mockRejectedValueOnce(new Error("Not linked"));
  const { world } = await launch(twoPlaces(), withWidget);
  world.weather = STORM;
  await press("Refresh");
  expect(screen.getByTestId("verdict")).toHaveTextContent("Storms most of the day");
  expect(screen.queryByText(/could not be saved/)).toBeNull();
});

test("its glyphs are the icons that the app draws", () => {
  const css = readFileSync("node_modules/weather-icons2/css/weather-icons.css", "utf8");
  const inApp = [
    ...readFileSync("components/weather/SkyIcon.tsx", "utf8").matchAll(/(wi-[\w-]+)\.svg/g),
  ].map(([, name]) => new RegExp(`\\.${name}:before \\{\\s*content: "\\\\(\\w+)"`).exec(css)[1]);
  const inWidget = Object.values(GLYPHS)
    .flatMap(Object.values)
    .map((glyph) => glyph.charCodeAt(0).toString(16));
  expect(inWidget.sort()).toEqual(inApp.sort());
});
