import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { GUTTER } from "./theme";

type Props = {
  icon: IconName;
  title: string;
  hint?: string;
  testID?: string;
  children?: ReactNode;
};

/** A whole screen that says one thing, and what to do about it. */
export function EmptyState({ icon, title, hint, testID, children }: Props): ReactNode {
  return (
    <ScrollView testID={testID} contentContainerStyle={styles.page}>
      <View style={styles.icon}>
        <Icon name={icon} size={56} />
      </View>
      <Text role="heading" size="choice" centred>
        {title}
      </Text>
      {hint && (
        <Text tone="muted" centred>
          {hint}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: "center", gap: 12, padding: GUTTER.choices },
  icon: { alignItems: "center", marginBottom: 8 },
  actions: { gap: 12, marginTop: 16 },
});
