// For a longer walk: WALK_SEED=7 WALK_STEPS=3000 npx playwright test randomWalk
import * as fc from "fast-check";

import { townAsked } from "@/dev/weather/sampleReply";
import { sampleWeather } from "@/dev/weather/sampleWeather";
import { HOUR_MS } from "@/forecast/calendar";

import { household } from "../support/household";
import { savedAs } from "../support/records";
import { LISBON } from "../support/weather";
import { answerNormally } from "./Phone";
import { expect, test } from "./test";

const SEED = Number(process.env.WALK_SEED ?? 1);
const STEPS = Number(process.env.WALK_STEPS ?? 250);

const TYPED = [
  "Arusha",
  "par",
  "-3.37, 36.68",
  "0,5",
  "1,000",
  "",
  "🌽 {{a}} <b>",
  "x".repeat(120),
];
const ANSWERS = [
  answerNormally,
  answerNormally,
  (route) => route.fulfill({ status: 503 }),
  (route) => route.fulfill({ body: "{" }),
  () => {},
];
const HOURS_ON = [1, 3, 9, 26, 80, -5];

test(`a random walk from seed ${SEED} crashes nothing and loses nothing`, async ({
  phone,
  page,
  context,
}) => {
  test.setTimeout(STEPS * 1500);
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation(LISBON);
  phone.weather = (url) => sampleWeather(townAsked(url), "seasonal", phone.now);

  const rolls = fc.sample(fc.noBias(fc.nat(1e9)), { seed: SEED, numRuns: STEPS * 4 });
  const pick = (options) => options[rolls.pop() % options.length];
  const records = async () => ({
    places: await phone.saved("places"),
    plans: await phone.saved("plans"),
  });

  async function operateAControl() {
    const scope = (await page.getByRole("dialog").count()) ? page.getByRole("dialog") : page;
    const control = pick(
      await scope
        .locator('button, input, select, [role="tab"], [role="radio"]')
        .filter({ visible: true })
        .elementHandles(),
    );
    if (!control) return "nothing to tap";
    const { tag, name } = await control.evaluate((element) => ({
      tag: element.tagName,
      name: element.dataset.testid ?? element.ariaLabel,
    }));
    if (tag === "INPUT") await control.fill(pick(TYPED));
    else if (tag === "SELECT") await control.selectOption(pick(await control.$$("option")));
    else await control.evaluate((element) => element.click());
    return name;
  }
  const moves = [
    ...Array(30).fill(operateAControl),
    () => phone.setOnline(pick([true, true, false])),
    () => void (phone.answer = pick(ANSWERS)),
    () => phone.set({ isDiskFull: pick([false, false, true]) }),
    () => phone.resumeAt(phone.now + pick(HOURS_ON) * HOUR_MS),
    () => phone.open(),
  ];

  await phone.open(savedAs(household(3, 8, phone.now)));
  let before = await records();
  for (let step = 1; step <= STEPS; step++) {
    const did = await pick(moves)();
    await page.waitForTimeout(30);
    const where = `step ${step}: ${did}`;
    await expect(page.getByRole("main").first(), where).toBeVisible();
    await expect(phone.get("crashed"), where).toHaveCount(0);
    expect(await page.locator("body").innerText(), where).not.toMatch(
      /NaN|undefined|\[object|\{\{(?!a)/,
    );

    const after = await records();
    const gone = (kind) =>
      before[kind].filter(({ id }) => !after[kind].some((kept) => kept.id === id));
    const lost = [
      ...gone("places"),
      ...gone("plans").filter(({ placeId }) => after.places.some(({ id }) => id === placeId)),
    ];
    expect(lost.length, where).toBeLessThanOrEqual(did === "confirm" ? 1 : 0);
    before = after;
  }
});
