import { household } from "../support/household";
import { aFarm, aPlace, savedAs } from "../support/records";
import { at, forecastOf } from "../support/weather";
import { answerNormally } from "./Phone";
import { expect, test } from "./test";

const lisbon = savedAs({ forecasts: [forecastOf()] });

test("a location that never comes leads to the search, with the reason", async ({
  phone,
  page,
  context,
}) => {
  await context.grantPermissions(["geolocation"]);
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await phone.open();
  await phone.tap("continue", "use-location");
  await expect(phone.text("Your location could not be found")).toBeVisible({ timeout: 20_000 });
  await phone.open();
  await expect(phone.get("place-search")).toBeVisible();
});

test("a slow old search never replaces a newer one", async ({ phone, page }) => {
  let answerOld;
  phone.answer = (route, body, url) => {
    if (url.searchParams.get("name") === "Lon") answerOld = () => answerNormally(route, body, url);
    else return answerNormally(route, body, url);
  };
  await phone.open(lisbon, "/places/new");
  await phone.get("place-search").fill("Lon");
  await expect.poll(() => answerOld).toBeDefined();
  await phone.get("place-search").fill("sao paulo");
  await expect(phone.get("search-result")).toContainText("São Paulo, Brazil");
  await answerOld();
  await page.waitForTimeout(200);
  await expect(phone.get("search-result")).toContainText("São Paulo, Brazil");
});

test("a search says whether it found nothing, could not ask, or was refused", async ({ phone }) => {
  await phone.open(lisbon, "/places/new");
  const search = phone.get("place-search");
  await search.fill("x".repeat(101));
  await expect(phone.get("field-error")).toHaveText("A search can be up to 100 characters.");
  await search.fill("95, 10");
  await expect(phone.get("field-error")).toContainText("must be from -90 to 90");
  expect(phone.requests).toEqual([]);

  await search.fill("x".repeat(100));
  await expect(phone.text("No matches")).toBeVisible();
  phone.answer = (route) => route.fulfill({ status: 500 });
  await search.fill("Dakar");
  await expect(phone.text("Search needs a connection")).toBeVisible();
  phone.answer = answerNormally;
  await phone.press("Try again");
  await expect(phone.get("search-result")).toContainText("Senegal");
  await phone.setOnline(false);
  await search.fill("Paris");
  await expect(phone.text("Search needs a connection")).toBeVisible();
});

test("a farm is added by coordinates, becomes active, and Save returns to the list", async ({
  phone,
  page,
}) => {
  await phone.open(lisbon);
  await phone.tap("place-switcher", "add-place");
  await phone.get("place-search").fill("3,37 S 36,68 E");
  await phone.tap("search-result");
  for (const [label, error] of [
    ["   ", "Give the place a name."],
    ["x".repeat(31), "Use 30 characters or fewer."],
  ]) {
    await phone.get("place-label").fill(label);
    await phone.tap("save");
    await expect(phone.get("field-error")).toHaveText(error);
  }
  await phone.get("place-label").fill("🌽".repeat(30));
  await page.getByLabel("Type").selectOption("farm");
  await phone.press("Farmer", "radio");
  await phone.tap("save");
  await expect(phone.get("place-row")).toHaveCount(2);
  await page.keyboard.press("Escape");
  await expect(phone.get("advice-spray")).toBeVisible();
  await expect
    .poll(async () => (await phone.saved("places"))[1])
    .toMatchObject({
      latitude: -3.37,
      longitude: 36.68,
      type: "farm",
      timezone: "Africa/Dar_es_Salaam",
    });
});

for (const [choice, latitude] of [
  ["Stay here", "41.150"],
  ["Follow me", "40.420"],
]) {
  test(`a later place from the phone's location, set to "${choice}"`, async ({
    phone,
    page,
    context,
  }) => {
    await context.grantPermissions(["geolocation"]);
    await context.setGeolocation({ latitude: 41.15, longitude: -8.61 });
    await phone.open(lisbon);
    await phone.tap("place-switcher", "add-place", "use-location");
    await expect(page.getByRole("radio", { name: "Stay here" })).toBeChecked();
    await phone.press(choice, "radio");
    await phone.tap("save");
    await expect(phone.get("place-row").last()).toContainText("Good day");
    await page.keyboard.press("Escape");
    await context.setGeolocation({ latitude: 40.42, longitude: -3.7 });
    await phone.tap("refresh");
    await expect
      .poll(() => phone.requests.map((url) => url.searchParams.get("latitude")))
      .toEqual(["41.150", latitude]);
  });
}

test("a place is renamed and moved up the list", async ({ phone, page }) => {
  await phone.open(savedAs({ places: [aPlace(), aFarm()] }));
  await phone.tap("place-switcher");
  await phone.press("Edit Hill Farm");
  await phone.get("place-label").fill(" Top   field ");
  await page.getByLabel("Order in the list").selectOption("1 of 2");
  await phone.tap("save");
  await expect(phone.get("place-row")).toContainText(["Top field", "Lisbon"]);
  await expect(phone.get("place-switcher")).toContainText("Lisbon");
});

test("the sheet closes when it is dragged down", async ({ phone, page }) => {
  await phone.open(lisbon);
  await phone.tap("place-switcher");
  await phone.get("sheet-handle").hover();
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a 51st place is refused", async ({ phone }) => {
  await phone.open(savedAs(household(50, 0, at(6))));
  await phone.tap("place-switcher");
  await expect(phone.text("Plainsky holds up to 50 places")).toBeInViewport();
  await expect(phone.get("add-place")).toHaveCount(0);
});

test("a crop is added from the irrigation card, and gets its cans", async ({ phone, page }) => {
  phone.weather = { day: () => ({ et0: 5 }) };
  await phone.open(savedAs({ places: [aFarm()] }));
  await expect(phone.get("advice-irrigation")).toContainText(
    "About 5 litres for each square metre",
  );
  await phone.press("Add a crop to see how much it needs");
  await phone.press("Tomatoes", "radio");
  await phone.press("Full grown", "radio");
  const area = page.getByRole("textbox", { name: "Area" });
  await area.fill("1,000");
  await phone.tap("save");
  await expect(phone.get("field-error")).toHaveText("Do you mean 1000 or 1? Write it that way.");
  await area.fill("10,0");
  await phone.tap("save");
  await expect(phone.get("advice-irrigation")).toContainText("Tomatoes: about 8 cans today");

  await phone.resumeAt(at(6, 60));
  await expect(phone.get("advice-irrigation")).toContainText("Tomatoes: the season is over");
  await phone.tap("advice-irrigation");
  await phone.press("Change crops");
  await phone.press(/^Tomatoes, Season over/);
  await phone.tap("delete", "confirm");
  await expect.poll(async () => (await phone.saved("places"))[0].crops).toEqual([]);
});
