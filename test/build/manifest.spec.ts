import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

import { expect, test } from "@playwright/test";

import { LANGUAGES } from "@/language/languages";

let config, manifest, infoPlist;

test.describe.configure({ mode: "default" });
test.beforeAll(() => {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  config = JSON.parse(
    execFileSync(process.execPath, command, {
      encoding: "utf8",
      env: { ...process.env, EXPO_OFFLINE: "1" },
    }),
  );
  manifest = config._internal.modResults.android.manifest.manifest;
  infoPlist = config._internal.modResults.ios.infoPlist;
});

const nameOf = ({ $ }) => $["android:name"].replace("android.permission.", "");

test("Android asks for exactly the permissions that the app uses", () => {
  const kept = manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");
  expect(kept.map(nameOf).sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "INTERNET",
  ]);
});

test("no library's manifest adds a permission behind the app's back", () => {
  const { packages } = JSON.parse(readFileSync("package-lock.json", "utf8"));
  const asked = Object.keys(packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) =>
      [
        ...readFileSync(file, "utf8").matchAll(/<uses-permission[^>]*android\.permission\.(\w+)/g),
      ].map(([, name]) => name),
    );
  expect(asked).toContain("ACCESS_COARSE_LOCATION");
  expect(asked.filter((name) => !manifest["uses-permission"].map(nameOf).includes(name))).toEqual(
    [],
  );
});

test("Android makes no backup, and can see WhatsApp", () => {
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  expect(
    manifest.queries.flatMap(({ intent }) => intent).map(({ data }) => data[0].$["android:scheme"]),
  ).toContain("whatsapp");
});

test("the widget has its receiver, a half-hour period, and can be resized", () => {
  const [receiver] = manifest.application[0].receiver;
  expect(nameOf(receiver)).toBe(".widget.Today");
  expect(receiver["intent-filter"][0].action.map(nameOf)).toContain(
    "android.appwidget.action.APPWIDGET_UPDATE",
  );
  const [, { widgets, fonts }] = config.plugins.find(
    ([name]) => name === "react-native-android-widget",
  );
  expect(widgets).toMatchObject([
    { updatePeriodMillis: 1_800_000, resizeMode: "horizontal|vertical" },
  ]);
  expect([...fonts, widgets[0].previewImage].filter((file) => !existsSync(file))).toEqual([]);
});

test("iOS asks only for location while in use, in every language, and can see WhatsApp", () => {
  expect(Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([
    "NSLocationWhenInUseUsageDescription",
  ]);
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
  expect(infoPlist.LSApplicationQueriesSchemes).toEqual(["whatsapp"]);
  expect(
    new Set(
      LANGUAGES.map((language) => config.locales[language].ios.NSLocationWhenInUseUsageDescription),
    ).size,
  ).toBe(7);
});
