import type { ReactNode } from "react";

import type { Level } from "@/advice/advice";

import { Icon, type IconName } from "../ui/Icon";

/** The shape gives the level as well as the colour does. */
export const LEVEL_ICONS: Record<Level, IconName> = {
  good: "check-circle-outline",
  caution: "warning-amber",
  poor: "highlight-off",
  unknown: "help-outline",
};

export function LevelMark({ level }: { level: Level }): ReactNode {
  return <Icon testID={`level-${level}`} name={LEVEL_ICONS[level]} tone={level} size={28} />;
}
