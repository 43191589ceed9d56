import { household } from "../support/household";
import { aFarm, aPlace, aPlan, savedAs } from "../support/records";
import { always, at, during, forecastOf, TODAY } from "../support/weather";
import { answerNormally } from "./Phone";
import { expect, test } from "./test";

test("one tap moves a Poor plan to a Good time, and one more undoes it", async ({ phone }) => {
  await phone.open(
    savedAs({ plans: [aPlan()], forecasts: [forecastOf(during(12, 13, { chance: 65 }, 1))] }),
    "/plans",
  );
  await expect(phone.get("better-time")).toHaveText([
    "Move to tomorrow, 1–4 pm",
    "Move to today, 12–3 pm",
    "Move to Wednesday, 12–3 pm",
  ]);
  await phone.tap("better-time");
  await expect(phone.get("plan-row")).toContainText(/1–4 pm, LisbonFamily picnic.Good\./);
  await phone.press("Undo");
  await expect(phone.get("plan-row").getByTestId("level-poor")).toBeVisible();
  expect(await phone.saved("plans")).toEqual([aPlan()]);
});

test("a better time fills the form in", async ({ phone }) => {
  await phone.open(
    savedAs({ plans: [aPlan()], forecasts: [forecastOf(during(12, 13, { chance: 35 }, 1))] }),
    "/plans/picnic",
  );
  await expect(phone.get("plan-fit")).toContainText("Risky");
  await phone.tap("better-time");
  await expect(phone.get("plan-fit")).toContainText("Good");
  await expect(phone.get("plan-start")).toHaveValue("13:00");
});

test("a week with no better time says so", async ({ phone }) => {
  await phone.open(
    savedAs({ plans: [aPlan()], forecasts: [forecastOf(always({ chance: 90 }))] }),
    "/plans",
  );
  await expect(phone.text("No better time found this week")).toBeVisible();
});

test("a title of 60 odd characters shows exactly as typed", async ({ phone }) => {
  const title = "🌽👨‍👩‍👧 खेत में {{name}} <b>&amp;</b> $t(tab.home) $& 100%".padEnd(64, "!");
  expect([...title]).toHaveLength(60);
  await phone.open(savedAs({ forecasts: [forecastOf()] }), "/plans");
  await phone.tap("add-plan");
  await phone.get("plan-title").fill(`${title}!`);
  await expect(phone.get("field-error")).toHaveText("Use 60 characters or fewer.");
  await phone.get("plan-title").fill(title);
  await phone.tap("kind-chore", "save");
  await expect(phone.get("plan-row")).toContainText(title);
  await phone.tap("tab-home");
  await expect(phone.get("day-plan")).toContainText(title);
  await phone.tap("day-plan");
  await phone.press("Share");
  expect((await phone.output()).shared[0]).toContain(title);
  await phone.tap("delete");
  await expect(phone.text(`Delete ${title}?`)).toBeVisible();
});

test("Home lists only its place's plans for the day shown", async ({ phone }) => {
  const plans = [
    aPlan(),
    aPlan({ id: "b", title: "Walk", date: TODAY }),
    aPlan({ id: "c", placeId: "farm" }),
  ];
  await phone.open(
    savedAs({
      places: [aPlace(), aFarm()],
      plans,
      forecasts: [forecastOf(during(12, 13, { wind: 30 }, 1))],
    }),
  );
  await expect(phone.get("day-plan")).toContainText("Walk, 12–3 pm · Good");
  await phone.tap("day-tomorrow");
  await expect(phone.get("day-plan")).toContainText("Family picnic, 12–3 pm · Risky");
});

test("a plan becomes past by its own place's clock, and can still be opened and deleted", async ({
  phone,
}) => {
  const sydney = aPlace({ id: "sydney", label: "Sydney", timezone: "Australia/Sydney" });
  const plans = [
    aPlan({ date: TODAY, endTime: "20:00" }),
    aPlan({ id: "far", title: "Beach", placeId: "sydney", date: TODAY }),
  ];
  phone.now = at(16);
  await phone.open(savedAs({ places: [aPlace(), sydney], plans }), "/plans");
  await expect(phone.get("plan-row")).toContainText(/Family picnic.Good/);
  await phone.press("Past (1)");
  await phone.press(/^Beach/);
  await phone.tap("delete", "confirm");
  await expect(phone.get("plan-row")).toHaveCount(1);
  expect(await phone.saved("plans")).toEqual([plans[0]]);
});

test("opening Plans refreshes the stale places that it needs, one after another", async ({
  phone,
}) => {
  const { places, plans } = household(5, 4, at(6, 1));
  let open = 0;
  let mostOpen = 0;
  phone.answer = async (...reply) => {
    mostOpen = Math.max(mostOpen, ++open);
    await new Promise((done) => setTimeout(done, 100));
    open--;
    return answerNormally(...reply);
  };
  await phone.open(savedAs({ places, plans, forecasts: [forecastOf({}, at(6), places[0])] }));
  await phone.tap("tab-plans");
  await expect(phone.get("plan-row").getByTestId("level-good")).toHaveCount(4);
  expect([phone.requests.length, mostOpen]).toEqual([3, 1]);
});

test("offline, a plan has no forecast yet, or shows the age of the one it has", async ({
  phone,
}) => {
  await phone.setOnline(false);
  const plans = [aPlan(), aPlan({ id: "b", placeId: "farm", startTime: "13:00" })];
  await phone.open(
    savedAs({ places: [aPlace(), aFarm()], plans, forecasts: [forecastOf({}, at(1))] }),
    "/plans",
  );
  await expect(phone.get("plan-row")).toContainText(["Forecast from 5 h ago", "No forecast yet"]);
});

test("a thousand plans scroll to the end with few rows mounted, and one more is refused", async ({
  phone,
  page,
}) => {
  await phone.open(savedAs(household(3, 1000, at(6))), "/plans");
  await phone.get("plan-row").first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(phone.text("Weather data by Open-Meteo.com")).toBeInViewport({ timeout: 500 });
  }).toPass();
  await phone.tap("tab-settings");
  await page.getByLabel("Language").selectOption("fr");
  await page.getByLabel("Langue").selectOption("en");
  await phone.tap("tab-plans", "add-plan");
  await expect(page.getByRole("alert")).toContainText("Plainsky holds up to 1000 plans");
  expect(await page.getByTestId("plan-row").count()).toBeLessThan(50);
  await expect(phone.text("Weather data by Open-Meteo.com")).toBeAttached();
});

test("a double tap moves one plan, not also the one that slides under the finger", async ({
  phone,
}) => {
  const plans = [aPlan(), aPlan({ id: "gate", title: "Paint the gate" })];
  await phone.open(
    savedAs({ plans, forecasts: [forecastOf(during(12, 13, { chance: 65 }, 1))] }),
    "/plans",
  );
  await expect(phone.get("better-time")).toHaveCount(6);
  await phone.get("better-time").evaluateAll((offers) => [offers[0].click(), offers[3].click()]);
  await expect(phone.text("Family picnic. Moved to tomorrow, 1–4 pm.")).toBeVisible();
  expect(await phone.saved("plans")).toContainEqual(plans[1]);
});

test("a plan keeps its length as its start moves, and may end at midnight", async ({ phone }) => {
  await phone.open(savedAs({ forecasts: [forecastOf()] }), "/plans/new");
  for (const [start, end] of [
    ["23:45", "24:00"],
    ["11:00", "13:00"],
    ["22:00", "24:00"],
  ]) {
    await phone.get("plan-start").selectOption(start);
    await expect(phone.get("plan-end")).toHaveValue(end);
  }
  await phone.tap("save");
  await expect(phone.get("day-plan")).toContainText("10 pm–midnight · Good");
  await phone.open(undefined, "/plans");
  await expect(phone.get("plan-row")).toContainText("10 pm–midnight");
});
