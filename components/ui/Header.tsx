import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./buttons";
import { usePalette } from "./look";
import { Text } from "./Text";
import { BAR_HEIGHT, statusBarOn, TOUCH_SIZE } from "./theme";

export type HeaderProps = { title: ReactNode; onBack?: () => void; action?: ReactNode };

export function Header({ title, onBack, action }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { backgroundColor: palette.page, paddingTop: top }]}>
      {useIsFocused() && <StatusBar style={statusBarOn(palette)} />}
      <View style={styles.side}>
        {onBack && (
          <IconButton icon="arrow-back-ios-new" label={t("action.back")} onPress={onBack} />
        )}
      </View>
      <View style={styles.title}>
        {typeof title === "string" ? (
          <Text role="heading" size="header" centred style={styles.text}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingHorizontal: 10 },
  side: { width: TOUCH_SIZE, minHeight: BAR_HEIGHT, justifyContent: "center" },
  title: { flex: 1, alignItems: "center" },
  text: { alignSelf: "stretch" },
});
