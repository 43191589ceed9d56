import * as Linking from "expo-linking";
import * as Location from "expo-location";
import { Platform } from "react-native";

import { MINUTE_MS } from "@/forecast/calendar";
import type { Position } from "@/forecast/forecast";

import { within } from "./deadline";
import type { LocationFault, Locator } from "./services";

const ASK_MS = 13_000;
const FIX_MS = 12_000;
const PEEK_MS = 4_000;
const RECENT_MS = 30 * MINUTE_MS;

// A browser would otherwise hand back its first position for ever.
const FRESH_IN_A_BROWSER = { maximumAge: 0 };

async function position(waitMs: number, accuracy: Location.Accuracy): Promise<Position | null> {
  const options = { accuracy, mayShowUserSettingsDialog: false };
  // expo-location has no timeout of its own, and indoors it may never answer.
  const recent = within(waitMs, Location.getLastKnownPositionAsync({ maxAge: RECENT_MS }));
  const fresh = within(
    waitMs,
    Location.getCurrentPositionAsync({ ...options, ...FRESH_IN_A_BROWSER }),
  );
  const fix = (await fresh) ?? (await recent);
  return fix ? { latitude: fix.coords.latitude, longitude: fix.coords.longitude } : null;
}

async function locate(
  permission: Promise<Location.PermissionResponse>,
): Promise<Position | LocationFault | null> {
  if ((await permission).status !== "granted") return "denied";
  if (!(await Location.hasServicesEnabledAsync())) return "off";
  // Only this turns on the GPS, and a field may have no Wi-Fi and one far mast.
  return position(FIX_MS, Location.Accuracy.High);
}

async function ask(): Promise<Position | LocationFault> {
  const permission = Location.requestForegroundPermissionsAsync();
  // A phone's prompt must be answered, and reading it is not waiting. A browser's can be ignored.
  if (Platform.OS !== "web") await permission.catch(() => undefined);
  return (await within(ASK_MS, locate(permission))) ?? "failed";
}

async function peek(): Promise<Position | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted && (await Location.hasServicesEnabledAsync())
    ? position(PEEK_MS - 1000, Location.Accuracy.Balanced)
    : null;
}

export const locator: Locator = {
  ask,
  peek: async () => (await within(PEEK_MS, peek())) ?? null,
  openSettings: Platform.OS === "web" ? undefined : () => void Linking.openSettings(),
};
