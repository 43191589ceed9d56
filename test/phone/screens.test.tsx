import { Picker } from "@react-native-picker/picker";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Modal, Platform, RefreshControl, StatusBar } from "react-native";

import { aFarm, aPlace, savedAs } from "../support/records";
import { always, at, during, forecastOf } from "../support/weather";
import { launch, press, settle } from "./launch";

const lisbon = (weather = {}) =>
  savedAs({ places: [aPlace(), aFarm()], forecasts: [forecastOf(weather)] });
const verdict = () => screen.getByTestId("verdict");

test("the first run reaches a farmer's advice in three taps, each with a haptic", async () => {
  const { services } = await launch();
  await press("Farmer", "radio");
  await press("Continue");
  await press("Use my current location");
  expect(screen.getByText("Current location")).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: /^Spraying: Good from 6 am to 6 pm/ }),
  ).toBeOnTheScreen();
  expect(services.tick).toHaveBeenCalledTimes(3);
  expect(services.fetch).toHaveBeenCalledTimes(1);
});

test("a denied location links to the phone's settings", async () => {
  const { services } = await launch();
  services.locator.ask.mockResolvedValue("denied");
  await press("Continue");
  await press("Use my current location");
  await press("Open the phone's settings", "link");
  expect(services.locator.openSettings).toHaveBeenCalled();
});

test("a swipe shows tomorrow, with a status bar to match", async () => {
  await launch(lisbon(during(0, 24, { chance: 90 }, 1)));
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe("dark-content");
  fireEvent(screen.getByTestId("day-pager"), "pageSelected", { nativeEvent: { position: 1 } });
  await settle();
  expect(verdict()).toHaveTextContent("Rain likely most of the day");
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe("light-content");
});

test("pulling down refreshes", async () => {
  const { world } = await launch(lisbon());
  world.weather = always({ wind: 45 });
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(verdict()).toHaveTextContent("Very strong wind most of the day");
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test("Home rolls over with the hour and the day, without a request", async () => {
  const { services, world } = await launch(lisbon(during(7, 21, { chance: 90 }, 1)));
  for (const [now, text] of [
    [at(21), "A clear night, no rain expected"],
    [at(0, 1), "Rain likely most of the day"],
  ]) {
    world.now = now;
    await act(async () => world.announce("minute"));
    expect(verdict()).toHaveTextContent(text);
  }
  expect(services.fetch).not.toHaveBeenCalled();
});

test("the sheet switches place, and closes on Back", async () => {
  await launch(lisbon());
  await press("Lisbon, change place");
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  expect(screen.queryByText("Hill Farm")).toBeNull();
  await press("Lisbon, change place");
  await press(/^Hill Farm/);
  expect(screen.getByTestId("advice-spray")).toBeOnTheScreen();
});

test("the platform's picker changes the language", async () => {
  await launch(lisbon(), { url: "/settings" });
  if (Platform.OS === "ios") await press("Language, English");
  fireEvent(screen.UNSAFE_getAllByType(Picker)[0], "valueChange", "es");
  await settle();
  expect(screen.getAllByText("Ajustes", { includeHiddenElements: true })).toHaveLength(2);
});

test("a plan takes three taps", async () => {
  const { world } = await launch(lisbon());
  await press("Plans", "tab");
  await press("Add plan");
  await press("Save");
  expect(JSON.parse(world.stored["plainsky.plans"]).data).toMatchObject([
    { kind: "outing", placeId: "lisbon", startTime: "10:00", endTime: "12:00" },
  ]);
  expect(
    screen.getByRole("button", { name: /^Outing\. From 10 am to noon, Lisbon\. Good/ }),
  ).toBeOnTheScreen();
});

test("a crash in a screen offers a way back", async () => {
  const log = jest.spyOn(console, "error").mockImplementation(() => {});
  const Broken = () => {
    throw new Error("Broken on purpose");
  };
  await launch(lisbon(), { url: "/settings/about", overrides: { "settings/about": Broken } });
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  await press("Go to Home");
  expect(verdict()).toBeOnTheScreen();
  log.mockRestore();
});

test("storage that cannot be read offers another try, and no first run", async () => {
  await launch(lisbon(), {
    replaced: (services) => void services.storage.get.mockRejectedValueOnce(new Error("Busy")),
  });
  expect(screen.getByText("Your saved places could not be opened")).toBeOnTheScreen();
  await press("Try again");
  expect(verdict()).toBeOnTheScreen();
});

test("a tap on the widget shows Today, but asks before it drops a half-filled form", async () => {
  async function tapWidget() {
    act(() => router.navigate("/places/lisbon/open"));
    await settle();
  }
  await launch(lisbon());
  await press("Tomorrow", "tab");
  await tapWidget();
  expect(screen.getByRole("tab", { name: "Today" })).toBeSelected();

  await press("Plans", "tab");
  await press("Add plan");
  await press("Chore", "radio");
  await tapWidget();
  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});
