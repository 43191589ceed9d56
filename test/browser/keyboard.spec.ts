import { aFarm, aPlace, savedAs } from "../support/records";
import { forecastOf } from "../support/weather";
import { expect, test } from "./test";

const stored = savedAs({ places: [aPlace(), aFarm()], forecasts: [forecastOf()] });

async function tabTo(page, target) {
  await target.waitFor();
  for (
    let presses = 0;
    presses < 40 && !(await target.evaluate((element) => element === document.activeElement));
    presses++
  ) {
    await page.keyboard.press("Tab");
  }
  await expect(target).toBeFocused();
}

test("the sheet takes the focus, keeps it, and gives it back", async ({ phone, page }) => {
  await phone.open(stored);
  await tabTo(page, phone.get("place-switcher"));
  await page.keyboard.press("Enter");
  for (let presses = 0; presses < 10; presses++) {
    await expect(page.getByRole("dialog").locator(":focus")).toHaveCount(1);
    await page.keyboard.press("Tab");
  }
  await page.keyboard.press("Escape");
  await expect(phone.get("place-switcher")).toBeFocused();
});

test("a plan can be made with the keyboard alone", async ({ phone, page }) => {
  await phone.open(stored);
  for (const [id, key] of [
    ["tab-plans", "Enter"],
    ["add-plan", "Enter"],
    ["kind-chore", "Space"],
    ["plan-end", "ArrowDown"],
    ["save", "Space"],
  ]) {
    await tabTo(page, phone.get(id));
    await page.keyboard.press(key);
  }
  await expect(phone.get("plan-row")).toContainText("10 am–12:15 pm, LisbonChore");
});

test("with reduced motion the sheet does not slide", async ({ phone, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await phone.open(stored);
  const shifts = await phone.get("place-switcher").evaluate(async (button) => {
    button.click();
    const seen = new Set();
    for (let frame = 0; frame < 20; frame++) {
      await new Promise(requestAnimationFrame);
      const sheet = document.querySelector('[data-testid="sheet"]');
      if (sheet) seen.add(new DOMMatrix(getComputedStyle(sheet).transform).f);
    }
    return [...seen];
  });
  expect(shifts).toEqual([0]);
});

test("a card, an hour and a Week row are each one stop, read as a sentence", async ({ phone }) => {
  await phone.open(stored);
  await expect(phone.get("advice-umbrella").getByRole("button")).toHaveAccessibleName(
    "Umbrella: Leave it at home. Highest chance of rain: 0 per cent. All right.",
  );
  await expect(phone.get("hour").nth(1)).toHaveAccessibleName(
    "At 7 am. Clear. 20 degrees, chance of rain 0 per cent.",
  );
  await phone.tap("tab-week");
  await expect(phone.get("day-row").nth(2)).toHaveAccessibleName(
    "Wednesday. Good day to be outside. High 20 degrees, low 20 degrees. Chance of rain 0 per cent.",
  );
});
