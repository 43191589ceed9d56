import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactNode } from "react";
import { View } from "react-native";

import { usePalette } from "./look";
import type { Tone } from "./theme";

export type IconName = keyof typeof MaterialIcons.glyphMap;

type Props = { name: IconName; size?: number; tone?: Tone; testID?: string };

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 24, tone = "ink", testID }: Props): ReactNode {
  return (
    <View aria-hidden testID={testID} style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={usePalette()[tone]} />
    </View>
  );
}
