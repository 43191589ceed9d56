import { AxeBuilder } from "@axe-core/playwright";

import { LANGUAGES } from "@/language/languages";

import { expect, test } from "./test";
import { tour } from "./tour";

test.describe.configure({ timeout: 300_000 });

for (const theme of ["light", "dark"] as const) {
  test(`no screen has an axe violation in the ${theme} theme, or calls any host but Open-Meteo's`, async ({
    phone,
    page,
  }) => {
    await tour(phone, { theme }, async (screen) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`),
          screen,
        )
        .toEqual([]);
    });
    expect(new Set(phone.requests.map((url) => url.host))).toEqual(
      new Set(["api.open-meteo.com", "geocoding-api.open-meteo.com"]),
    );
  });
}

test.describe("at 320 px", () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test("the layout check sees each kind of fault", async ({ page }) => {
    await page.setContent(
      `<p style="width: 400px">wide</p><p style="margin-top: -30px">over</p><button>x</button>`,
    );
    await page.addScriptTag({ path: require.resolve("./layoutFaults.js") });
    expect(await page.evaluate("layoutFaults(1)")).toEqual([
      "cut off: wide",
      "overlap: wide / over",
      "too small: x",
    ]);
  });

  for (const [language, textScale] of [
    ...LANGUAGES.map((each) => [each, 1] as const),
    ["en", 2],
    ["sw", 2],
  ] as const) {
    test(`nothing is cut off, overlapping or too small in ${language} with text at ${textScale * 100}%`, async ({
      phone,
      page,
    }) => {
      await page.addInitScript({ path: require.resolve("./layoutFaults.js") });
      await tour(phone, { language }, async (screen) => {
        expect.soft(await page.evaluate(`layoutFaults(${textScale})`), screen).toEqual([]);
      });
    });
  }
});
