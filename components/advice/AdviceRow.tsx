import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Level } from "@/advice/advice";

import { Caption, Text } from "../ui/Text";
import { LevelMark } from "./LevelMark";
import { Picture } from "./Picture";

/** Lines other things up under a row's text. */
export const TEXT_INDENT = 44;

type Props = {
  picture: ComponentProps<typeof Picture>["of"];
  label: string;
  answer: string;
  level?: Level;
  children?: ReactNode;
};

/** The shape of a card and of a plan: picture, label, answer, reason and level. */
export function AdviceRow({ picture, label, answer, level, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={[styles.side, styles.picture]}>
        <Picture of={picture} />
      </View>
      <View style={styles.text}>
        <View style={styles.row}>
          <View style={styles.text}>
            <Caption>{label}</Caption>
            <Text size="answer">{answer}</Text>
          </View>
          <View style={[styles.side, styles.mark]}>{level && <LevelMark level={level} />}</View>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  side: { paddingTop: 19 },
  picture: { width: TEXT_INDENT },
  mark: { paddingLeft: 8 },
  text: { flex: 1, gap: 2 },
});
