import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

export function tick(): void {
  if (Platform.OS === "web") return;
  // Android's own feedback obeys the phone's touch setting, and needs no VIBRATE permission.
  const feedback =
    Platform.OS === "android"
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
      : Haptics.selectionAsync();
  feedback.catch(() => undefined);
}
