import { aFarm, aPlace, aPlan, savedAs } from "../support/records";
import { during, forecastOf } from "../support/weather";
import { expect, test } from "./test";

test.describe("on an American phone set to Spanish", () => {
  test.use({ locale: "es-US" });
  test("the first run starts in its language and units", async ({ phone }) => {
    await phone.open();
    await expect(phone.get("language-es")).toBeChecked();
    await phone.tap("mode-farmer");
    expect(await phone.saved("settings")).toMatchObject({
      language: "es",
      tempUnit: "F",
      windUnit: "mph",
      rainUnit: "in",
    });
  });
});

test("units, clock, mode and theme change everywhere at once, with no request", async ({
  phone,
  page,
}) => {
  await phone.open(savedAs({ forecasts: [forecastOf(during(20, 21, { rain: 25.4 }))] }));
  await phone.tap("tab-week", "tab-settings", "mode-farmer");
  await phone.press(/^Units/);
  for (const [name, unit] of [
    ["Temperature", "F"],
    ["Wind", "mph"],
    ["Rain", "in"],
  ])
    await page.getByRole("combobox", { name }).selectOption(unit);
  await phone.press("Back");
  await phone.press(/^Display/);
  await phone.press("24-hour", "radio");
  await phone.press("Dark", "radio");
  await phone.press("Back");

  await phone.tap("tab-week");
  await expect(phone.get("day-row").first()).toContainText(/68°.*Spray 06:00–14:00/);
  await phone.tap("tab-home");
  await expect(phone.get("advice-spray")).toContainText("up to 7 mph");
  await expect(phone.get("advice-irrigation")).toContainText("About 1.00 in of rain");
  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(0, 0, 0)");
  expect(phone.requests).toEqual([]);
});

test("Clear cache keeps places and plans, and Home then loads afresh", async ({ phone }) => {
  const stored = savedAs({
    places: [aPlace(), aFarm()],
    plans: [aPlan()],
    forecasts: [forecastOf()],
  });
  await phone.open(stored);
  await phone.tap("tab-settings");
  await phone.press("Clear cache");
  await phone.tap("confirm");
  await expect(phone.text("The saved forecasts are cleared.")).toBeVisible();
  expect(await phone.storage()).toEqual({
    ...stored,
    "plainsky.settings": expect.any(String),
    "plainsky.forecast.lisbon": undefined,
  });
  await phone.tap("tab-home");
  await expect(phone.get("verdict")).toBeVisible();
  expect(phone.requests).toHaveLength(1);
});
