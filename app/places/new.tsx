import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PlaceEditor } from "@/components/places/PlaceEditor";
import { LOCATION_FAULTS } from "@/services/services";

export default function AddPlace(): ReactNode {
  const { location } = useLocalSearchParams<{ location?: string }>();
  return <PlaceEditor locationFault={LOCATION_FAULTS.find((fault) => fault === location)} />;
}
