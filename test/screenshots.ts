// Makes the README's pictures from the web export.

import { chromium } from "@playwright/test";

import { launchOptions } from "@/scripts/chromium";
import { serve } from "@/scripts/serve";

import { Phone } from "./browser/Phone";
import { tour } from "./browser/tour";

const SHOWN = [
  [{ theme: "dark" }, ["home-city", "week"]],
  [{ theme: "light" }, ["home-farm", "plans"]],
  [{ theme: "light", language: "hi" }, ["home-offline"]],
] as const;

async function main() {
  const server = await serve("dist/web");
  const browser = await chromium.launch(launchOptions);
  for (const [settings, names] of SHOWN) {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: "en-AU" });
    const phone = new Phone(page, server.url);
    await phone.install();
    await tour(phone, settings, async (name) => {
      if (names.includes(name)) await page.screenshot({ path: `docs/images/${name}.png` });
    });
  }
  await browser.close();
  server.close();
}

void main();
