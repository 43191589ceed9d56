import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Caption, Text } from "./Text";
import { Touch } from "./Touch";

type Props = { label?: string; value: string; icon?: IconName };

/** A small label over a large value. */
export function LabelledValue({ label, value, icon }: Props): ReactNode {
  return (
    <View style={styles.block}>
      {label && <Caption>{label}</Caption>}
      <View style={styles.value}>
        <Text size="choice" style={layout.shrink}>
          {value}
        </Text>
        {icon && <Icon name={icon} tone="muted" />}
      </View>
    </View>
  );
}

/** A value that opens a page or a picker. */
export function ValueRow({
  onPress,
  testID,
  icon = "chevron-right",
  ...shown
}: Props & { onPress: () => void; testID?: string }): ReactNode {
  const name = shown.label ? `${shown.label}, ${shown.value}` : shown.value;
  return (
    <Touch label={name} testID={testID} onPress={onPress}>
      <LabelledValue {...shown} icon={icon} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  block: { gap: 4 },
  value: { flexDirection: "row", alignItems: "center", gap: 4 },
});
