import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";

import type { ExpoConfig } from "expo/config";
import type { WithAndroidWidgetsParams } from "react-native-android-widget";

import type { Table } from "./language/table";

const IDENTIFIER = "app.plainsky";
const readJson = (...path: string[]): unknown =>
  JSON.parse(readFileSync(join(__dirname, ...path), "utf8"));

/** iOS's permission prompt gives the same reason as the first run, in each language. */
const locales = Object.fromEntries(
  readdirSync(join(__dirname, "language/tables")).map((file) => {
    const { location } = readJson("language/tables", file) as Table;
    return [
      basename(file, ".json"),
      { ios: { NSLocationWhenInUseUsageDescription: location.reason } },
    ];
  }),
);

const widget: WithAndroidWidgetsParams = {
  fonts: [
    "./node_modules/@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf",
    "./node_modules/weather-icons2/font/weathericons-regular-webfont.ttf",
  ],
  widgets: [
    {
      name: "Today",
      label: "Plainsky",
      minWidth: "250dp",
      minHeight: "110dp",
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: "horizontal|vertical",
      updatePeriodMillis: 30 * 60 * 1000,
      previewImage: "./assets/images/widget-preview.png",
    },
  ],
};

const config: ExpoConfig = {
  name: "Plainsky",
  slug: "plainsky",
  scheme: "plainsky",
  version: (readJson("package.json") as { version: string }).version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  locales,
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber: "1",
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: ["whatsapp"], CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: IDENTIFIER,
    versionCode: 1,
    // A backup would send the user's places to the cloud.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.VIBRATE",
      "android.permission.ACCESS_WIFI_STATE",
      "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    ],
    permissions: ["android.permission.ACCESS_NETWORK_STATE"],
    adaptiveIcon: {
      backgroundColor: "#000000",
      foregroundImage: "./assets/images/letter.png",
      monochromeImage: "./assets/images/letter.png",
    },
  },
  web: { output: "single", favicon: "./assets/images/favicon.png" },
  experiments: { typedRoutes: true },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-localization",
    [
      "expo-splash-screen",
      { image: "./assets/images/letter.png", imageWidth: 200, backgroundColor: "#000000" },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: locales.en?.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["react-native-android-widget", widget],
    "./plugins/withWhatsAppQuery",
    "./plugins/withLatestIntent",
  ],
};

export default config;
