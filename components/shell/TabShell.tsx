import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "../ui/Icon";
import { usePalette } from "../ui/look";
import { AboveTabs } from "../ui/Screen";
import { Text } from "../ui/Text";
import { Touch } from "../ui/Touch";

const TABS = [
  { name: "home", route: "index", icon: "place" },
  { name: "week", route: "week", icon: "view-week" },
  { name: "plans", route: "plans", icon: "event-available" },
  { name: "settings", route: "settings", icon: "settings" },
] as const;

export function TabShell(): ReactNode {
  return (
    <AboveTabs value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} />} />
    </AboveTabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { line } = usePalette();
  const current = state.routes[state.index]?.name;
  return (
    <View
      role="navigation"
      style={[styles.bar, { borderColor: line, paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <Tab
            key={tab.name}
            {...tab}
            isFocused={tab.route === current}
            onPress={() => navigation.navigate(tab.route)}
          />
        ))}
      </View>
    </View>
  );
}

type TabProps = (typeof TABS)[number] & { isFocused: boolean; onPress: () => void };

function Tab({ name, icon, isFocused, onPress }: TabProps): ReactNode {
  const { t } = useTranslation();
  const tone = isFocused ? "ink" : "muted";
  const label = t(`tab.${name}`);
  return (
    <Touch
      role="tab"
      aria-selected={isFocused}
      testID={`tab-${name}`}
      label={label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={icon} size={28} tone={tone} />
      <Text size="small" tone={tone} centred style={isFocused && styles.current}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  // With very large text the tabs wrap, so that no label is cut.
  tabs: { flexDirection: "row", flexWrap: "wrap" },
  tab: {
    flexGrow: 1,
    minWidth: "22%",
    alignItems: "center",
    gap: 2,
    paddingVertical: 8,
    paddingHorizontal: 2,
  },
  current: { textDecorationLine: "underline" },
});
