import { TabSlot, useTabsWithTriggers, useTabTrigger } from "expo-router/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "../ui/Icon";
import { usePalette } from "../ui/look";
import { AboveTabs } from "../ui/Screen";
import { Text } from "../ui/Text";
import { Touch } from "../ui/Touch";

const TABS = [
  { type: "internal", name: "home", href: "/", icon: "place" },
  { type: "internal", name: "week", href: "/week", icon: "view-week" },
  { type: "internal", name: "plans", href: "/plans", icon: "event-available" },
  { type: "internal", name: "settings", href: "/settings", icon: "settings" },
] as const;

export function TabShell(): ReactNode {
  const { NavigationContent } = useTabsWithTriggers({
    triggers: [...TABS],
  });
  const { bottom } = useSafeAreaInsets();
  const { line } = usePalette();
  return (
    <NavigationContent>
      <AboveTabs value>
        <TabSlot style={styles.screens} />
      </AboveTabs>
      <View role="navigation" style={[styles.bar, { borderColor: line, paddingBottom: bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {TABS.map((tab) => (
            <Tab key={tab.name} {...tab} />
          ))}
        </View>
      </View>
    </NavigationContent>
  );
}

function Tab({ name, icon }: (typeof TABS)[number]): ReactNode {
  const { t } = useTranslation();
  const { switchTab, triggerProps } = useTabTrigger({ name });
  const { isFocused } = triggerProps;
  const tone = isFocused ? "ink" : "muted";
  const label = t(`tab.${name}`);
  return (
    <Touch
      role="tab"
      aria-selected={isFocused}
      testID={`tab-${name}`}
      label={label}
      onPress={() => switchTab(name, {})}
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
  screens: { flexShrink: 1, flexBasis: 0 },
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
