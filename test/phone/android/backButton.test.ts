import { act, fireEvent, screen } from "expo-router/testing-library";
import { DeviceEventEmitter } from "react-native";

import { savedAs } from "../../support/records";
import { forecastOf } from "../../support/weather";
import { launch, press, settle } from "../launch";

async function pressBack() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await settle();
}

beforeEach(async () => {
  await launch(savedAs({ forecasts: [forecastOf()] }), { url: "/plans" });
  await press("Add plan");
});

test("Back leaves a form that is unchanged", async () => {
  await pressBack();
  expect(screen.getByText("No plans yet")).toBeOnTheScreen();
});

test("Back asks before typed text is lost, and Back again returns to it", async () => {
  fireEvent.changeText(screen.getByTestId("plan-title"), "Market");
  await settle();
  await pressBack();
  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByDisplayValue("Market")).toBeVisible();
});
