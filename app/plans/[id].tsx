import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PlanEditor } from "@/components/plans/PlanEditor";
import { NotFound } from "@/components/shell/Trouble";
import { useKept } from "@/components/shell/useKept";
import { usePlace, usePlans } from "@/stores/hooks";

export default function EditPlan(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { value: plans, status } = usePlans();
  const plan = useKept(
    id,
    plans.find((each) => each.id === id),
  );
  const place = usePlace(plan?.placeId ?? "");
  if (status === "unread") return null;
  return plan && place ? <PlanEditor key={id} saved={plan} firstPlace={place} /> : <NotFound />;
}
