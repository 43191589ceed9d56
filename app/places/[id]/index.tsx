import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PlaceEditor } from "@/components/places/PlaceEditor";
import { NotFound } from "@/components/shell/Trouble";
import { useKept } from "@/components/shell/useKept";
import { usePlace } from "@/stores/hooks";

export default function EditPlace(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const place = useKept(id, usePlace(id));
  return place ? <PlaceEditor key={id} saved={place} /> : <NotFound />;
}
