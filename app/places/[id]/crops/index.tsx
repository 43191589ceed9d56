import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CropList } from "@/components/crops/CropList";
import { NotFound } from "@/components/shell/Trouble";
import { usePlace } from "@/stores/hooks";

export default function Crops(): ReactNode {
  const place = usePlace(useLocalSearchParams<{ id: string }>().id);
  return place ? <CropList place={place} /> : <NotFound />;
}
