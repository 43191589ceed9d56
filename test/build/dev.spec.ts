import { expect, test } from "@playwright/test";

import { startDevServer } from "../support/devServer";

let server;
test.beforeAll(async () => (server = await startDevServer()));
test.afterAll(() => server.close());

test("npm run dev serves the app on sample weather, and its panel drives it", async ({ page }) => {
  test.setTimeout(600_000);
  const outside = [];
  page.on(
    "request",
    (request) => request.url().startsWith("https:") && outside.push(request.url()),
  );
  await page.setViewportSize({ width: 1280, height: 860 });
  await page.goto(server.url);

  await page.getByLabel("Weather").selectOption("frost");
  for (const id of ["mode-farmer", "continue", "use-location"]) await page.getByTestId(id).click();
  await expect(page.getByTestId("advice-frost")).toContainText("Frost likely");
  await expect(page.locator(".widget").first()).toContainText("Frost likely");

  await page.getByLabel("Connection").selectOption("offline");
  await page.getByRole("button", { name: "+3 h" }).click();
  await expect(page.getByTestId("banner")).toContainText("Offline: forecast from 3 h ago");
  expect(outside).toEqual([]);
});
