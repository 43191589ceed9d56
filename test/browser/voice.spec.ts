import { aPlan, savedAs } from "../support/records";
import { at, forecastOf } from "../support/weather";
import { expect, test } from "./test";

const stored = savedAs({ plans: [aPlan()], forecasts: [forecastOf()] });
const heard = (phone) =>
  expect.poll(async () => (await phone.output()).spoken.map(({ text }) => text));

test("Speak reads the day shown, says first that the forecast is old, and never starts unasked", async ({
  phone,
}) => {
  await phone.setOnline(false);
  phone.now = at(9);
  await phone.open(stored);
  await phone.tap("day-tomorrow");
  await heard(phone).toEqual([]);
  await phone.tap("speak");
  await heard(phone).toEqual([
    "Forecast from 3 hours ago.",
    "Lisbon, tomorrow. Good day to be outside. High 20 degrees, low 20 degrees.",
    "Umbrella: Leave it at home. Highest chance of rain: 0 per cent.",
    "Laundry: Hang it out from 7 am to 1 pm. Dry enough: 60 per cent humidity.",
    "Outdoor time: Good all day. No rain expected, up to 20 degrees.",
    "Heat or cold: Not too hot, not too cold. Feels like 20 degrees around 7 am.",
  ]);
  await expect(phone.get("speak")).toHaveAccessibleName("Speak");
});

const WAYS_TO_STOP = {
  Stop: (phone) => phone.tap("speak"),
  "leaving the screen": (phone) => phone.tap("tab-week"),
  "leaving the app": (phone) => phone.set({ isVisible: false }),
  "another day": (phone) => phone.tap("day-tomorrow"),
};
for (const [name, stop] of Object.entries(WAYS_TO_STOP)) {
  test(`the voice marks what it reads, and ends on ${name}`, async ({ phone }) => {
    await phone.set({ speechMs: 60_000 });
    await phone.open(stored);
    await phone.tap("speak");
    await expect(phone.get("verdict").getByTestId("being-read")).toBeVisible();
    await expect(phone.get("speak")).toHaveAccessibleName("Stop");
    await stop(phone);
    await expect.poll(async () => (await phone.output()).cancels).toBe(2);
    await expect(phone.get("being-read")).toHaveCount(0);
  });
}

test("a card is heard on its own", async ({ phone }) => {
  await phone.open(stored);
  await phone.tap("advice-laundry");
  await phone.get("advice-laundry").getByRole("button", { name: "Speak" }).click();
  await heard(phone).toEqual([expect.stringMatching(/^Laundry: Hang it out now/)]);
});

for (const [path, said, shared] of [
  [
    "/week",
    "Dry days expected.",
    "Lisbon, Mon 3 May – Sun 9 May\nDry days expected.\nMonday: Good day",
  ],
  ["/day/2027-05-06", "Lisbon, Thursday.", "Lisbon, Thursday 6 May\n"],
  [
    "/plans/picnic",
    "Family picnic. Lisbon, tomorrow, from 12 to 3 pm. Weather fit: Good.",
    "Family picnic\nLisbon, Tuesday 4 May, 12–3 pm\nWeather fit: Good.",
  ],
]) {
  test(`${path} can be heard and shared`, async ({ phone }) => {
    await phone.open(stored, path);
    await phone.press("Speak");
    await heard(phone).toContainEqual(expect.stringContaining(said));
    await phone.press("Share");
    expect((await phone.output()).shared[0]).toContain(shared);
  });
}

test("both first-run screens can be heard, in the language just chosen", async ({ phone }) => {
  await phone.open();
  await phone.tap("language-sw");
  await phone.press("Sikiliza");
  await heard(phone).toHaveLength(1);
  await phone.tap("continue");
  await phone.press("Sikiliza");
  await expect
    .poll(async () => (await phone.output()).spoken.map(({ voice }) => voice))
    .toEqual(["sw-KE", "sw-KE", "sw-KE"]);
});

test("choosing a rate plays a sample at that rate", async ({ phone }) => {
  await phone.open(stored, "/settings/speech");
  await phone.press("Very slow", "radio");
  await expect.poll(async () => (await phone.output()).spoken).toMatchObject([{ rate: 0.5 }]);
});

test("with no voices, the message says how to get one and the button recovers", async ({
  phone,
  page,
}) => {
  await phone.set({ voices: [] });
  await phone.open(stored);
  await phone.tap("speak");
  await expect(page.getByRole("alert")).toContainText(/no voice for this language.*text-to-speech/);
  await expect(phone.get("speak")).toHaveAccessibleName("Speak");
});

test("a browser that cannot share shows the text to copy", async ({ phone, page }) => {
  await phone.set({ canShare: false });
  await phone.open(stored);
  await phone.tap("share");
  await expect(page.getByRole("alert")).toContainText("Lisbon, Monday 3 May");
});
