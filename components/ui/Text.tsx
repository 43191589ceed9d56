import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeProps } from "react-native";

import { keepTimesWhole } from "./keepTimesWhole";
import { useLook } from "./look";
import { TEXT_SIZES, type Tone } from "./theme";

export type TextSize = keyof typeof TEXT_SIZES;

export type TextProps = NativeProps & { size?: TextSize; tone?: Tone; centred?: boolean };

export function Text({
  size = "body",
  tone = "ink",
  centred,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const { palette, fontFamily } = useLook();
  const fontSize = TEXT_SIZES[size];
  // The system font keeps its own line height, outside of which Android clips Devanagari.
  const lineHeight =
    fontFamily && fontSize <= TEXT_SIZES.body ? Math.round(fontSize * 1.3) : undefined;
  const textAlign = centred ? "center" : undefined;
  return (
    <NativeText
      {...props}
      style={[{ fontSize, lineHeight, color: palette[tone], fontFamily, textAlign }, style]}
    >
      {typeof children === "string" ? keepTimesWhole(children) : children}
    </NativeText>
  );
}

/** The small grey line over a value, or under it. */
export function Caption(props: TextProps): ReactNode {
  return <Text size="label" tone="muted" {...props} />;
}
