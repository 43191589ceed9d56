import { KEYS } from "@/stores/storage/format";

import { aFarm, aPlace, aPlan, savedAs } from "../support/records";
import { always, at, forecastOf } from "../support/weather";
import { answerNormally } from "./Phone";
import { expect, test } from "./test";

const FINE = "Good day to be outside";
const RAINY = "Rain likely most of the day";
const plans = [aPlan(), aPlan({ id: "spray", title: "Spray", placeId: "farm" })];
const stored = savedAs({
  places: [aPlace(), aFarm()],
  plans,
  forecasts: [forecastOf({}, at(3)), forecastOf({}, at(6), aFarm())],
});

const tapTwentyTimes = (target) =>
  target.evaluate(async (button) => {
    for (let tap = 0; tap < 20; tap++)
      await new Promise((done) => setTimeout(() => done(button.click())));
  });

/** Holds every reply until the function that it returns is called. */
function holdReplies(phone) {
  let release;
  const released = new Promise((done) => (release = done));
  phone.weather = always({ chance: 90 });
  phone.answer = (...reply) => released.then(() => answerNormally(...reply));
  return release;
}

const BAD_REPLIES = {
  ...Object.fromEntries(
    [400, 429, 500, 503].map((status) => [
      `status ${status}`,
      (route) => route.fulfill({ status, json: { error: true, reason: "No" } }),
    ]),
  ),
  "a dropped connection": (route) => route.abort(),
  "a captive portal": (route) =>
    route.fulfill({ contentType: "text/html", body: "<h1>Sign in</h1>" }),
  "a cut-off body": (route, body) => route.fulfill({ body: JSON.stringify(body).slice(0, 5000) }),
  "arrays of unequal length": (route, body) =>
    route.fulfill({ json: { ...body, hourly: { ...body.hourly, precipitation: [0] } } }),
};

for (const [name, answer] of Object.entries(BAD_REPLIES)) {
  test(`after ${name} the forecast stays, and the banner tries again`, async ({ phone }) => {
    phone.weather = always({ chance: 90 });
    phone.answer = answer;
    await phone.open(stored);
    await expect(phone.get("banner")).toContainText(
      "Offline: forecast from 3 h ago. The weather service is not answering.",
    );
    await expect(phone.get("verdict")).toHaveText(FINE);
    await phone.tap("tab-week", "tab-home");
    expect(await phone.storage()).toMatchObject({ ...stored, [KEYS.settings]: expect.any(String) });
    expect(phone.requests).toHaveLength(1);

    phone.answer = answerNormally;
    await phone.tap("banner");
    await expect(phone.get("verdict")).toHaveText(RAINY);
    await expect(phone.get("banner")).toHaveCount(0);
  });
}

test("while a request hangs the forecast shows its age, and after ten seconds the failure", async ({
  phone,
}) => {
  holdReplies(phone);
  await phone.open(stored);
  await expect(phone.get("banner")).toContainText("Updating the forecast from 3 h ago");
  await expect(phone.get("verdict")).toHaveText(FINE);
  await expect(phone.get("banner")).toContainText("not answering", { timeout: 20_000 });
  expect(phone.requests).toHaveLength(1);
});

test("a reply that comes after a switch goes to its own place", async ({ phone }) => {
  const release = holdReplies(phone);
  await phone.open(stored);
  await phone.tap("place-switcher");
  await phone.get("place-row").last().click();
  release();
  await phone.tap("place-switcher");
  await expect(phone.get("place-row")).toContainText([RAINY, FINE]);
  await expect(phone.get("verdict")).toHaveText(FINE);
});

test("a reply that comes after a deletion brings nothing back", async ({ phone, page }) => {
  const release = holdReplies(phone);
  await phone.open(stored);
  await phone.tap("place-switcher", "edit-place", "delete", "confirm");
  await expect(phone.get("place-row")).toHaveCount(1);
  const answered = page.waitForEvent("requestfinished");
  release();
  await answered;
  await phone.tap("place-row");
  await expect(phone.get("verdict")).toHaveText(FINE);
  expect(await phone.saved("forecast.lisbon")).toBeUndefined();
  expect(await phone.saved("plans")).toEqual([plans[1]]);
});

test("twenty taps on Refresh make one request", async ({ phone }) => {
  const release = holdReplies(phone);
  await phone.open(savedAs({ forecasts: [forecastOf()] }));
  await tapTwentyTimes(phone.get("refresh"));
  release();
  await expect(phone.get("verdict")).toHaveText(RAINY);
  expect(phone.requests).toHaveLength(1);
});

test("twenty taps on Save make one plan, or one place", async ({ phone }) => {
  await phone.open(stored);
  await phone.tap("tab-plans", "add-plan");
  await tapTwentyTimes(phone.get("save"));
  await expect(phone.get("plan-row")).toHaveCount(3);

  await phone.tap("tab-home", "place-switcher", "add-place");
  await phone.get("place-search").fill("Dakar");
  await phone.tap("search-result");
  await tapTwentyTimes(phone.get("save"));
  await expect(phone.get("place-row")).toHaveCount(3);
});

test("with the clock set back, the forecast is not passed off as new, nor thrown away", async ({
  phone,
}) => {
  await phone.setOnline(false);
  phone.now = at(20, -1);
  await phone.open(stored);
  await expect(phone.get("advice-umbrella")).toBeVisible();
  await expect(phone.get("banner")).toContainText(
    "This forecast may be old. Check the phone's clock",
  );
  await phone.resumeAt(at(6, -400));
  await expect(phone.text("No forecast yet")).toBeVisible();
  await phone.resumeAt(at(6));
  await expect(phone.get("verdict")).toHaveText(FINE);
});

test("on a full disk a save is reported, the form stays filled, and the weather still shows", async ({
  phone,
  page,
}) => {
  await phone.open(savedAs({ forecasts: [forecastOf()] }));
  await phone.set({ isDiskFull: true });
  phone.weather = always({ chance: 90 });
  await phone.tap("refresh");
  await expect(phone.get("verdict")).toHaveText(RAINY);
  await expect(page.getByRole("alert")).toContainText("could not be saved");

  await phone.tap("tab-plans", "add-plan");
  await phone.get("plan-title").fill("Market day");
  await phone.tap("save");
  await expect(phone.get("field-error")).toContainText("could not be saved");
  await expect(phone.get("plan-title")).toHaveValue("Market day");
  await phone.set({ isDiskFull: false });
  await phone.tap("save");
  await expect(phone.get("plan-row")).toContainText("Market day");
});

const DAMAGE = {
  "cut short": (text) => text.slice(0, -30),
  "of the wrong shape": () => '{"version":1,"data":7}',
};
/** The places and plans left after each kind of damage. */
const SURVIVORS = {
  [KEYS.settings]: [
    [2, 2],
    [2, 2],
  ],
  [KEYS.places]: [
    [1, 1],
    [0, 0],
  ],
  [KEYS.plans]: [
    [2, 1],
    [2, 0],
  ],
  [`${KEYS.forecastPrefix}lisbon`]: [
    [2, 2],
    [2, 2],
  ],
};

for (const [key, outcomes] of Object.entries(SURVIVORS)) {
  Object.entries(DAMAGE).forEach(([name, damage], index) => {
    test(`with ${key} ${name}, the rest still opens`, async ({ phone }) => {
      const [placeCount, planCount] = outcomes[index];
      const damaged = damage(stored[key]);
      await phone.open({ ...stored, [key]: damaged });
      if (placeCount === 0) {
        await expect(phone.get("place-search")).toBeVisible();
        await expect
          .poll(async () => Object.values(await phone.storage()))
          .toContain(stored[KEYS.plans]);
      } else {
        await expect(phone.get("verdict")).toHaveText(FINE);
        await phone.tap("place-switcher");
        await expect(phone.get("place-row")).toHaveCount(placeCount);
        await phone.tap("place-row", "tab-plans");
        await expect(phone.get("add-plan")).toBeVisible();
        await expect(phone.get("plan-row")).toHaveCount(planCount);
      }
      if (key.startsWith(KEYS.forecastPrefix)) return;
      await expect(phone.text("Some saved data was damaged")).toBeVisible();
      expect(Object.values(await phone.storage())).toContain(damaged);
    });
  });
}
