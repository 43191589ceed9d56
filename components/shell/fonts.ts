import { PublicSans_400Regular } from "@expo-google-fonts/public-sans/400Regular";
import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { loadAsync } from "expo-font";
import { Platform } from "react-native";

import type { Language } from "@/language/languages";

import { fontFor, TYPEFACE } from "../ui/theme";

const IS_WEB = Platform.OS === "web";

/** A browser swaps a font in when it arrives. A phone does not, so there it is waited for. */
export async function loadFonts(): Promise<void> {
  const loading = loadAsync({ [TYPEFACE]: PublicSans_400Regular, ...MaterialIcons.font }).catch(
    () => undefined,
  );
  if (!IS_WEB) await loading;
}

export function fontFamilyFor(language: Language): string | undefined {
  const font = fontFor(language);
  return font && IS_WEB ? `${font}, sans-serif` : font;
}
