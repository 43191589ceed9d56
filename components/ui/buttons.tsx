import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { usePalette } from "./look";
import { Text, type TextSize } from "./Text";
import type { Tone } from "./theme";
import { Touch, type TouchProps } from "./Touch";

/** A screen's one main action. */
export function MainButton(props: TouchProps): ReactNode {
  const { ink, page } = usePalette();
  return (
    <Touch {...props} style={[styles.main, { backgroundColor: ink }]}>
      <Text size="answer" centred style={{ color: page }}>
        {props.label}
      </Text>
    </Touch>
  );
}

export function IconButton({ icon, ...props }: TouchProps & { icon: IconName }): ReactNode {
  return (
    <Touch {...props} style={styles.icon}>
      <Icon name={icon} size={26} />
    </Touch>
  );
}

export function LabelledButton({
  icon,
  size = "header",
  ...props
}: TouchProps & { icon: IconName; size?: TextSize }): ReactNode {
  return (
    <Touch {...props} style={[layout.row, props.style]}>
      <Icon name={icon} />
      <Text size={size} style={layout.shrink}>
        {props.label}
      </Text>
    </Touch>
  );
}

type LinkProps = TouchProps & {
  /** What is shown, if the label is worded for the ear. */
  text?: string;
  size?: TextSize;
  tone?: Tone;
  centred?: boolean;
};

export function LinkButton({
  text,
  size = "label",
  tone,
  centred,
  ...props
}: LinkProps): ReactNode {
  return (
    <Touch {...props} style={[!centred && layout.hug, props.style]}>
      <Text size={size} tone={tone} centred={centred} style={styles.link}>
        {text ?? props.label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  main: { minHeight: 56, padding: 12, alignSelf: "stretch" },
  icon: { alignItems: "center" },
  link: { textDecorationLine: "underline" },
});
