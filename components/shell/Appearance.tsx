import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import {
  Appearance as NativeAppearance,
  Platform,
  StyleSheet,
  useColorScheme,
  View,
} from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { translatorFor } from "@/language/translator";
import { useApp, useSetting } from "@/stores/hooks";
import { styleOf } from "@/stores/settings";

import { LookContext } from "../ui/look";
import { PALETTES, PHONE_WIDTH } from "../ui/theme";
import { StyleContext } from "../ui/useWords";
import { fontFamilyFor } from "./fonts";

/** Hands the language, the units and the theme down from the settings. */
export function Appearance({ children }: { children: ReactNode }): ReactNode {
  const style = useStore(
    useApp().settings,
    useShallow(({ value }) => styleOf(value)),
  );
  const { language } = style;

  const theme = useSetting("theme");
  const phoneTheme = useColorScheme() === "dark" ? "dark" : "light";
  const palette = PALETTES[theme === "phone" ? phoneTheme : theme];
  const look = useMemo(
    () => ({ theme: palette, palette, fontFamily: fontFamilyFor(language) }),
    [palette, language],
  );

  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);
  // For the keyboard and the pickers' dialogs.
  useEffect(() => {
    if (Platform.OS !== "web")
      NativeAppearance.setColorScheme(theme === "phone" ? "unspecified" : theme);
  }, [theme]);
  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);

  return (
    <I18nextProvider i18n={translatorFor(language)}>
      <StyleContext value={style}>
        <LookContext value={look}>
          <View style={[styles.phone, { backgroundColor: palette.page }]}>{children}</View>
        </LookContext>
      </StyleContext>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  phone: {
    flex: 1,
    marginHorizontal: "auto",
    width: "100%",
    maxWidth: Platform.select({ web: PHONE_WIDTH }),
  },
});
