import type { ReactNode } from "react";

import { WeekScreen } from "@/components/week/WeekScreen";
import { useActivePlace } from "@/stores/hooks";

export default function Week(): ReactNode {
  const place = useActivePlace();
  return place && <WeekScreen place={place} />;
}
