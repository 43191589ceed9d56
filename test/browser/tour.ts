import { plantingDate } from "@/advice/farm/crops";
import { sampleWeather } from "@/dev/weather/sampleWeather";
import { TOWNS } from "@/dev/weather/towns";
import { addDays } from "@/forecast/calendar";
import { translatorFor } from "@/language/translator";
import type { Settings } from "@/stores/settings";

import { aFarm, aPlace, aPlan, savedAs } from "../support/records";
import { at, forecastOf, TODAY } from "../support/weather";
import type { Phone } from "./Phone";

const NOW = at(6.2);
const tomatoes = {
  kind: "tomato",
  plantedOn: plantingDate("tomato", "full", TODAY),
  area: 10,
  areaUnit: "m2",
  method: "can",
} as const;
const places = [
  aPlace(),
  aFarm({ crops: [tomatoes] }),
  aPlace({ id: "shop", label: "Workshop", type: "work" }),
];
const forecasts = (["clear", "spray morning", "rain"] as const).map((scenario, index) =>
  forecastOf(sampleWeather(TOWNS[0], scenario, NOW), NOW, places[index]),
);
const plans = [
  aPlan({ placeId: "shop", startTime: "14:00", endTime: "17:00" }),
  aPlan({
    id: "beans",
    title: "Spray the beans",
    kind: "fieldwork",
    placeId: "farm",
    date: TODAY,
    startTime: "08:00",
    endTime: "11:00",
  }),
  aPlan({ id: "gate", title: "Paint the gate", kind: "chore", date: addDays(TODAY, -2) }),
];

/** Walks through every screen and state, and stops at each for `visit`. */
export async function tour(
  phone: Phone,
  settings: Partial<Settings>,
  visit: (name: string) => Promise<void>,
) {
  const { t } = translatorFor(settings.language ?? "en");
  const { page } = phone;
  const startingWith = (key) => new RegExp(`^${t(key)}`);
  async function stop(name: string, sign = page.getByRole("main").first()) {
    await sign.waitFor();
    await page.evaluate("document.fonts.ready");
    // The sheet's rise, and FlashList's second pass.
    await page.waitForTimeout(300);
    await visit(name);
  }
  const back = () => phone.press(t("action.back"));
  phone.now = NOW;

  await phone.open(savedAs({ settings: { ...settings, onboarded: false }, places: [] }));
  await stop("welcome", phone.get("continue"));
  await phone.tap("continue");
  await stop("location", phone.get("skip-location"));
  await phone.open(undefined, "/places/new?location=denied");
  await stop("location-denied", phone.get("place-search"));
  await phone.get("place-search").fill("Arusha");
  await stop("search", phone.get("search-result").first());
  await phone.tap("search-result");
  await stop("add-place", phone.get("save"));

  await phone.open(savedAs({ settings, places, plans, forecasts }));
  await stop("home-city", phone.get("advice-umbrella"));
  await phone.tap("place-switcher");
  await stop("places", phone.get("add-place"));
  await phone.get("edit-place").nth(1).click();
  await stop("edit-place", phone.get("save"));
  await phone.tap("delete");
  await stop("delete-place", phone.get("confirm"));
  await phone.press(t("action.cancel"));
  await phone.press(startingWith("crops.title"));
  await stop("crops");
  await phone.press(t("crops.add"));
  await stop("crop-kind");
  await phone.press(t("crops.kinds.maize"), "radio");
  await stop("crop-stage");
  await phone.press(t("crops.stages.growing"), "radio");
  await page.getByRole("textbox").fill("1,000");
  await phone.tap("save");
  await stop("crop-plot", phone.get("field-error"));
  await back();
  await stop("discard", phone.get("confirm"));
  await phone.tap("confirm");
  await back();
  await back();

  await phone.get("place-row").nth(1).click();
  await stop("home-farm", phone.get("advice-spray"));
  await phone.tap("advice-spray");
  await phone.get("advice-frost").scrollIntoViewIfNeeded();
  await stop("open-card");
  await phone.tap("tab-week");
  await stop("week", phone.get("day-row").first());
  await phone.get("day-row").nth(2).click();
  await stop("day", phone.get("hour-row").first());
  await phone.get("hour-row").first().scrollIntoViewIfNeeded();
  await stop("day-hours");
  await back();

  await phone.tap("tab-plans");
  await stop("plans", phone.get("better-time").first());
  await phone.get("plan-row").nth(1).click();
  await stop("edit-plan", phone.get("plan-fit"));
  await back();

  await phone.tap("tab-settings");
  await stop("settings");
  for (const key of [
    "settings.units",
    "settings.speechRate",
    "settings.display",
    "settings.clearCache",
    "about.title",
  ]) {
    await phone.press(startingWith(key));
    await stop(key);
    await back();
  }

  await phone.setOnline(false);
  await phone.set({ voices: ["de-DE"] });
  phone.now = at(9.5);
  await phone.open(
    savedAs({ settings: { ...settings, activePlaceId: "shop" }, places, forecasts }),
  );
  await stop("home-offline", phone.get("advice-umbrella"));
  await phone.tap("speak");
  await stop("no-voice", page.getByRole("alert"));
  await phone.tap("tab-plans");
  await stop("no-plans", phone.get("add-plan"));
  await phone.open(savedAs({ settings }));
  await stop("no-forecast", phone.text(t("forecast.none")));
  await phone.open(undefined, "/nowhere");
  await stop("not-found", phone.text(t("trouble.notFound")));
  await phone.setOnline(true);
}
