// Makes the README's pictures from the web export, and the widget's preview from the dev panel.

import { chromium } from "@playwright/test";

import { launchOptions } from "@/scripts/chromium";
import { serve } from "@/scripts/serve";

import { Phone } from "./browser/Phone";
import { tour } from "./browser/tour";
import { startDevServer } from "./support/devServer";
import { at } from "./support/weather";

const SHOWN = [
  [{ theme: "dark" }, ["home-city", "week"]],
  [{ theme: "light" }, ["home-farm", "plans"]],
  [{ theme: "light", language: "hi" }, ["home-offline"]],
] as const;

async function shootWidget(browser) {
  const server = await startDevServer();
  const page = await browser.newPage({
    viewport: { width: 1280, height: 860 },
    deviceScaleFactor: 2,
    locale: "en-AU",
  });
  await page.clock.setFixedTime(at(8));
  await page.goto(server.url, { timeout: 0 });
  await page.getByLabel("Weather").selectOption("clear");
  for (const id of ["continue", "skip-location"]) await page.getByTestId(id).click();
  await page.getByTestId("place-search").fill("Lisbon");
  for (const id of ["search-result", "save", "verdict"]) await page.getByTestId(id).click();
  await page.addStyleTag({ content: "body, .workbench, .panel { background: none !important }" });
  await page
    .locator(".widget")
    .first()
    .screenshot({ path: "assets/images/widget-preview.png", omitBackground: true });
  server.close();
}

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
  await shootWidget(browser);
  await browser.close();
  server.close();
}

void main();
