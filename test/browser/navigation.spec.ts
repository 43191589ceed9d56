import { savedAs } from "../support/records";
import { at, during, forecastOf } from "../support/weather";
import { expect, test } from "./test";

for (const path of [
  "/nowhere",
  "/day/2027-02-30",
  "/day/2027-05-01",
  "/places/gone",
  "/places/gone/open",
  "/places/lisbon/crops/7",
  "/plans/gone",
]) {
  test(`a link to ${path} lands on a way home`, async ({ phone }) => {
    await phone.open(savedAs({ forecasts: [forecastOf()] }), path);
    await phone.press("Go to Home");
    await expect(phone.get("verdict")).toBeVisible();
  });
}

test("a swipe shows tomorrow, and a Week row its day", async ({ phone, page }) => {
  await phone.open(
    savedAs({ forecasts: [forecastOf(during(0, 24, { chance: 90, temp: 12 }, 1))] }),
  );
  await phone.get("advice-umbrella").waitFor();
  await phone.get("day-pager").hover();
  await page.mouse.wheel(390, 0);
  await expect(phone.get("day-tomorrow")).toHaveAttribute("aria-selected", "true");
  await expect(phone.get("advice-umbrella")).toContainText("Take an umbrella");
  await phone.tap("tab-week", "tab-home");
  await expect(phone.get("verdict")).toHaveText("Rain likely most of the day");
  await expect(phone.get("verdict")).toBeInViewport({ ratio: 0.9 });

  await phone.tap("tab-week");
  await phone.get("day-row").nth(1).click();
  await expect(page.getByRole("heading", { name: "Tuesday 4 May" })).toBeVisible();
  await expect(phone.get("hour-row")).toHaveCount(24);
  await expect(phone.get("hour-row").nth(13)).toHaveAccessibleName(
    /^At 1 pm\. Clear\. 12 degrees, chance of rain 90 per cent\./,
  );
});

test("lists that shrink while they are hidden come back whole", async ({ phone }) => {
  await phone.setOnline(false);
  await phone.open(savedAs({ forecasts: [forecastOf()] }));
  await phone.get("advice-umbrella").waitFor();
  await phone.tap("tab-week", "tab-settings");
  await phone.resumeAt(at(20, 6));
  await phone.tap("tab-week");
  await expect(phone.get("day-row")).toHaveCount(1);
  await phone.tap("tab-home");
  await expect(phone.get("hour")).toHaveCount(4);
});

test("a day left open rolls over at midnight", async ({ phone, page }) => {
  await phone.open(savedAs({ forecasts: [forecastOf()] }), "/day/2027-05-03");
  await phone.get("advice-umbrella").waitFor();
  await phone.resumeAt(at(0, 1));
  await expect(page.getByRole("heading", { name: "Tuesday 4 May" })).toBeVisible();
});

test("Back in a form of several pages goes to the page before", async ({ phone }) => {
  await phone.open(savedAs(), "/places/lisbon/crops/0");
  await phone.press("Maize", "radio");
  await phone.press("Back");
  await expect(phone.text("Which crop?")).toBeVisible();
});

test("a wrong language can be put right before there is any place", async ({ phone, page }) => {
  await phone.open();
  await phone.tap("language-hi", "continue", "skip-location");
  await page.getByRole("combobox").selectOption("English");
  await expect(phone.text("Search by name")).toBeVisible();
});

test("the verdict and its age show before the router has loaded, and stay put once it has", async ({
  phone,
  page,
}) => {
  let release;
  const released = new Promise((done) => (release = done));
  await page.route("**/Screens-*.js", (route) => released.then(() => route.continue()));
  await phone.setOnline(false);
  const opening = phone.open(savedAs({ forecasts: [forecastOf({}, at(3))] }));
  await expect(phone.get("banner")).toContainText("3 h ago");
  await expect(phone.get("verdict")).toHaveText("Good day to be outside");
  const { y } = await phone.get("verdict").boundingBox();

  release();
  await opening;
  await phone.get("advice-umbrella").waitFor();
  expect((await phone.get("verdict").boundingBox()).y).toBe(y);
});
