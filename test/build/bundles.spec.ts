import { readdirSync, readFileSync } from "node:fs";

import { expect, test } from "@playwright/test";

function sourcesOf(platform: string): string[] {
  const folder = `dist/maps/${platform}`;
  return readdirSync(folder)
    .flatMap((file) => JSON.parse(readFileSync(`${folder}/${file}`, "utf8")).sources)
    .map((source) => source.replace(process.cwd(), "").replace(/^\//, ""));
}

for (const platform of ["web", "android", "ios"]) {
  test(`the ${platform} bundle holds the real services, and nothing from dev/ or test/`, () => {
    const sources = sourcesOf(platform);
    expect(sources).toEqual(
      expect.arrayContaining(["index.tsx", "services/realServices.ts", "app/_layout.tsx"]),
    );
    expect(sources.filter((source) => /^(dev|test)\//.test(source))).toEqual([]);
    expect(sources.includes("widget/task.tsx")).toBe(platform === "android");
  });
}
