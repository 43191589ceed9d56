import { Stack } from "expo-router";
import { type ReactNode, useLayoutEffect } from "react";
import { Platform } from "react-native";
import { enableFreeze, enableScreens } from "react-native-screens";
import { useStore } from "zustand";

import { Crashed } from "@/components/shell/Trouble";
import { usePalette } from "@/components/ui/look";
import { useApp, useSetting } from "@/stores/hooks";
import { runApp } from "@/stores/lifecycle";

// In a browser screens are off by default, which would leave hidden tabs in reach of the keyboard.
if (Platform.OS === "web") enableScreens();
enableFreeze();

export const unstable_settings = { screenErrorBoundary: Crashed };

/** iOS's swipe back would skip the question about unsaved changes. */
const FORM = { gestureEnabled: false };

/** A screen that its guard forbids gives way to the first one allowed. */
export default function AppStack(): ReactNode {
  const app = useApp();
  useLayoutEffect(() => runApp(app), [app]);

  const hasPlaces = useStore(app.places, ({ value }) => value.length > 0);
  const isNewUser = !useSetting("onboarded") && !hasPlaces;
  const contentStyle = { backgroundColor: usePalette().page };

  return (
    <Stack screenOptions={{ headerShown: false, animation: "none", contentStyle }}>
      <Stack.Protected guard={isNewUser}>
        <Stack.Screen name="welcome/index" />
        <Stack.Screen name="welcome/location" />
      </Stack.Protected>
      <Stack.Protected guard={hasPlaces}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="day/[date]" />
        <Stack.Screen name="plans/new" options={FORM} />
        <Stack.Screen name="plans/[id]" options={FORM} />
        <Stack.Screen name="places/[id]/index" options={FORM} />
        <Stack.Screen name="places/[id]/crops/[slot]" options={FORM} />
      </Stack.Protected>
      <Stack.Screen name="places/new" options={FORM} />
    </Stack>
  );
}
