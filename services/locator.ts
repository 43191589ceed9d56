import * as Linking from "expo-linking";
import * as Location from "expo-location";
import { Platform } from "react-native";

import { MINUTE_MS } from "@/forecast/calendar";
import type { Position } from "@/forecast/forecast";

import { within } from "./deadline";
import type { LocationFault, Locator } from "./services";

const ASK_MS = 13_000;
const FIX_MS = 10_000;
const PEEK_MS = 4_000;
const RECENT_MS = 30 * MINUTE_MS;

// A browser would otherwise hand back its first position for ever.
const FRESH_IN_A_BROWSER = { maximumAge: 0 };

async function position(waitMs: number): Promise<Position | null> {
  const options = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };
  // expo-location has no timeout of its own, and indoors it may never answer.
  const recent = within(waitMs, Location.getLastKnownPositionAsync({ maxAge: RECENT_MS }));
  const fresh = within(
    waitMs,
    Location.getCurrentPositionAsync({ ...options, ...FRESH_IN_A_BROWSER }),
  );
  const fix = (await fresh) ?? (await recent);
  return fix ? { latitude: fix.coords.latitude, longitude: fix.coords.longitude } : null;
}

async function ask(): Promise<Position | LocationFault | null> {
  const { status } = await Location.requestForegroundPermissionsAsync();
  if (status !== "granted") return "denied";
  return (await Location.hasServicesEnabledAsync()) ? position(FIX_MS) : "off";
}

async function peek(): Promise<Position | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted && (await Location.hasServicesEnabledAsync()) ? position(PEEK_MS - 1000) : null;
}

export const locator: Locator = {
  ask: async () => (await within(ASK_MS, ask())) ?? "failed",
  peek: async () => (await within(PEEK_MS, peek())) ?? null,
  openSettings: Platform.OS === "web" ? undefined : () => void Linking.openSettings(),
};
