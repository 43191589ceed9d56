import type { Place } from "@/stores/place";

import type { IconName } from "../ui/Icon";

const TYPE_ICONS: Record<Place["type"], IconName> = {
  home: "home",
  farm: "agriculture",
  work: "work",
  other: "place",
};

export function iconOf({ type, isCurrentLocation }: Place): IconName {
  return isCurrentLocation && type === "other" ? "near-me" : TYPE_ICONS[type];
}
