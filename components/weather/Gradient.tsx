import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { Condition } from "@/advice/condition";

import { Tinted } from "../ui/look";
import { CONDITION_COLOURS } from "../ui/theme";

type Props = { condition: Condition; style?: StyleProp<ViewStyle>; children: ReactNode };

export function Gradient({ condition, style, children }: Props): ReactNode {
  const palette = CONDITION_COLOURS[condition];
  return (
    <LinearGradient colors={[palette.page, palette.bottom]} style={style}>
      <Tinted palette={palette}>{children}</Tinted>
    </LinearGradient>
  );
}
