import type { ReactNode } from "react";

import { PlanEditor } from "@/components/plans/PlanEditor";
import { useActivePlace } from "@/stores/hooks";

export default function AddPlan(): ReactNode {
  const place = useActivePlace();
  return place && <PlanEditor firstPlace={place} />;
}
