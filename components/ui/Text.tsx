import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { useLook } from "./look";
import { TEXT_SIZES, type Tone } from "./theme";

export type TextSize = keyof typeof TEXT_SIZES;

type Props = TextProps & { size?: TextSize; tone?: Tone; centred?: boolean };

// No line height: Android clips Devanagari and stacked accents inside a tight one.
export function Text({ size = "body", tone = "ink", centred, style, ...props }: Props): ReactNode {
  const { palette, fontFamily } = useLook();
  const textAlign = centred ? "center" : undefined;
  return (
    <NativeText
      {...props}
      style={[{ fontSize: TEXT_SIZES[size], color: palette[tone], fontFamily, textAlign }, style]}
    />
  );
}

/** The small grey line over a value, or under it. */
export function Caption(props: Props): ReactNode {
  return <Text size="label" tone="muted" {...props} />;
}
