import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Level } from "@/advice/advice";

import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { LEVEL_ICONS } from "./LevelMark";

/** One short line behind a small level mark. */
export function LevelLine({ level, text }: { level: Level; text: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={LEVEL_ICONS[level]} tone={level} size={20} />
      <Text size="label" tone={level} style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 6 },
});
