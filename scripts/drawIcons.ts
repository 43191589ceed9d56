// Draws the app's one-letter icons into assets/images.
import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { launchOptions } from "./chromium";

const FONT = "node_modules/@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf";

const ICONS = [
  { name: "icon", size: 1024, letter: 0.72, background: "#000" },
  { name: "favicon", size: 96, letter: 0.86, background: "#000" },
  // Android crops an adaptive icon to its middle two thirds.
  { name: "letter", size: 1024, letter: 0.48, background: "none" },
];

async function main(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  for (const { name, size, letter, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      @font-face { font-family: Letter; src: url(data:font/ttf;base64,${readFileSync(FONT, "base64")}) }
      body { display: grid; place-content: center; height: 100vh; margin: 0; padding-left: 0.04em;
        background: ${background}; color: #fff; font: ${size * letter}px/1 Letter }
    </style>P`);
    await page.evaluate("document.fonts.ready");
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
