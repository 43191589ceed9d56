import { aFarm, aPlace, aPlan, savedAs } from "../support/records";
import { always, at, during, forecastOf, layers, LISBON, TOMORROW } from "../support/weather";
import { expect, test } from "./test";

const farm = savedAs({ places: [aFarm()] });

test("1. with permission, the first run ends on the current location's verdict and 24 hours", async ({
  phone,
  context,
}) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation(LISBON);
  await phone.open();
  await phone.tap("continue", "use-location");
  await expect(phone.get("place-switcher")).toContainText("Current location");
  await expect(phone.get("verdict")).toHaveText("Good day to be outside");
  await expect(phone.get("hour")).toHaveCount(24);
  expect(phone.requests.map((url) => url.searchParams.get("latitude"))).toEqual(["38.720"]);
});

test("2. with permission denied, Lisbon is added by name", async ({ phone, context }) => {
  await context.grantPermissions([]);
  phone.weather = during(15, 24, { chance: 80 });
  await phone.open();
  await phone.tap("continue", "use-location");
  await expect(phone.text("not allowed to use your location")).toBeVisible();
  await phone.get("place-search").fill("  lisbon ");
  await expect(phone.get("search-result")).toHaveText("LisbonLisbon, Portugal");
  await phone.tap("search-result", "save");
  await expect(phone.get("place-switcher")).toContainText("Lisbon");
  await expect(phone.get("verdict")).toHaveText("Good day to be outside until 3 pm");
});

test("3. two taps switch the header and the data, and the choice is kept", async ({ phone }) => {
  const forecasts = [forecastOf(), forecastOf(always({ chance: 90 }), at(6), aFarm())];
  await phone.open(savedAs({ places: [aPlace(), aFarm()], forecasts }));
  await phone.tap("place-switcher");
  await expect(phone.get("place-row")).toContainText([
    "Good day to be outside",
    "Rain likely most of the day",
  ]);
  await phone.get("place-row").last().click();
  await expect(phone.get("place-switcher")).toContainText("Hill Farm");
  await expect(phone.get("verdict")).toHaveText("Rain likely most of the day");
  await phone.open();
  await expect(phone.get("advice-spray")).toBeVisible();
  expect(phone.requests).toEqual([]);
});

test("4. a calm, dry morning gives a spray window of 6–11 am", async ({ phone }) => {
  phone.weather = layers(always({ wind: 22 }), during(6, 11, { wind: 10 }));
  await phone.open(farm);
  await expect(phone.get("advice-spray")).toContainText("Good 6–11 am");
  await expect(phone.get("advice-spray").getByTestId("level-good")).toBeVisible();
  await phone.tap("advice-spray");
  await expect(phone.get("advice-spray")).toContainText(
    /6–7 am: Drifts at dawn and dusk.7–11 am: Good.11 am–6 pm: Too windy/,
  );
});

test("5. a night of −1 °C makes frost likely", async ({ phone }) => {
  phone.weather = during(4, 6, { temp: -1 }, 1);
  await phone.open(farm);
  await expect(phone.get("advice-frost")).toContainText("Frost likely tonight");
  await expect(phone.get("advice-frost").getByTestId("level-poor")).toBeVisible();
});

test("6. reopened offline, the cache shows with its age, and Week has the days that are left", async ({
  phone,
}) => {
  await phone.open(savedAs());
  await expect(phone.get("advice-umbrella")).toBeVisible();
  await phone.setOnline(false);
  await expect(phone.get("banner")).toContainText("Offline: forecast from a moment ago");
  phone.now = at(9);
  await phone.open();
  await expect(phone.get("banner")).toContainText("Offline: forecast from 3 h ago");
  await expect(phone.get("verdict")).toHaveText("Good day to be outside");
  await phone.resumeAt(at(9, 3));
  await phone.tap("tab-week");
  await expect(phone.get("day-row")).toContainText(["Today", "Tomorrow", "Saturday", "Sunday"]);
  await expect(phone.get("day-row")).toHaveCount(4);
  await expect(phone.get("banner")).toContainText("3 days ago");
});

test("7. a cache of eight days is purged, and offline there is no forecast yet", async ({
  phone,
}) => {
  await phone.setOnline(false);
  phone.now = at(6, 8);
  await phone.open(savedAs({ forecasts: [forecastOf()] }));
  await expect(phone.text("No forecast yet")).toBeVisible();
  await expect(phone.text("Connect once to load this place.")).toBeVisible();
  await expect.poll(() => phone.saved("forecast.lisbon")).toBeUndefined();
});

test("8. a picnic with one hour at 65% is Poor, with a rain tip", async ({ phone }) => {
  phone.weather = during(13, 14, { chance: 65 }, 1);
  await phone.open(savedAs());
  await phone.tap("tab-plans", "add-plan", "kind-picnic");
  await expect(phone.get("plan-fit")).toContainText("Good");
  await phone.get("plan-date").selectOption(TOMORROW);
  await phone.get("plan-start").selectOption("12:00");
  await phone.get("plan-end").selectOption("15:00");
  await expect(phone.get("plan-fit")).toContainText("Poor");
  await phone.tap("save");
  await expect(phone.get("plan-row")).toContainText(
    /12–3 pm, LisbonPicnic.Poor\. Rain likely at 1 pm, 65% chance\. Pick a spot with a roof\./,
  );
});

test("9. a plan that ends before it starts cannot be saved", async ({ phone }) => {
  await phone.open(savedAs(), "/plans/new");
  await phone.get("plan-end").selectOption("13:00");
  await phone.get("plan-start").selectOption("15:00");
  await phone.tap("save");
  await expect(phone.get("field-error")).toHaveText("The end time must be after the start time.");
  expect(await phone.saved("plans")).toEqual([]);
  await phone.get("plan-start").selectOption("12:45");
  await expect(phone.get("field-error")).toHaveCount(0);
});

test("10. Share hands over a summary of at most 500 characters", async ({ phone }) => {
  await phone.open(farm);
  await phone.tap("share");
  const [text] = (await phone.output()).shared;
  expect(text).toMatch(
    /^Hill Farm, Monday 3 May\n[^]*Spraying: Good 6 am–6 pm\.[^]*Open-Meteo\.com$/,
  );
  expect(text.length).toBeLessThanOrEqual(500);
});

test("11. in Spanish, the screen and the voice are Spanish", async ({ phone, page }) => {
  await phone.open(
    savedAs({
      places: [aPlace({ label: "", isCurrentLocation: true })],
      forecasts: [forecastOf()],
    }),
  );
  await phone.tap("tab-settings");
  await page.getByLabel("Language").selectOption("es");
  await phone.tap("tab-home");
  await expect(phone.get("place-switcher")).toContainText("Ubicación actual");
  await expect(phone.get("advice-umbrella")).toContainText("Paraguas");
  expect(await page.locator("body").innerText()).not.toMatch(
    /\b(the|today|rain|wind|home|week|good)\b/i,
  );
  await phone.tap("speak");
  const verdict = await phone.get("verdict").innerText();
  await expect
    .poll(async () => (await phone.output()).spoken[0])
    .toEqual({ text: expect.stringContaining(verdict), lang: "es", voice: "es-MX", rate: 1 });
});

test("12. deleting the only place opens Add Place, and its plans are gone", async ({ phone }) => {
  await phone.open(
    savedAs({ plans: [aPlan(), aPlan({ id: "other" })], forecasts: [forecastOf()] }),
  );
  await phone.tap("place-switcher", "edit-place", "delete");
  await expect(phone.text("Its 2 plans and its saved forecast will be deleted too.")).toBeVisible();
  await phone.tap("confirm");
  await phone.get("place-search").fill("Arusha");
  expect([await phone.saved("plans"), await phone.saved("forecast.lisbon")]).toEqual([
    [],
    undefined,
  ]);
  await phone.tap("search-result", "save");
  await expect(phone.get("place-switcher")).toContainText("Arusha");
  await phone.tap("tab-plans");
  await expect(phone.text("No plans yet")).toBeVisible();
});
