import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { Condition } from "@/advice/condition";

import { Tinted } from "../ui/look";
import { CONDITION_COLOURS } from "../ui/theme";

type Props = { condition: Condition; style?: StyleProp<ViewStyle>; children: ReactNode };

export function Gradient({ condition, style, children }: Props): ReactNode {
  const { top, bottom } = CONDITION_COLOURS[condition];
  return (
    <LinearGradient colors={[top, bottom]} style={style}>
      <Tinted condition={condition}>{children}</Tinted>
    </LinearGradient>
  );
}
