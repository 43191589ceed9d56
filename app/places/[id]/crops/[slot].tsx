import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CropEditor } from "@/components/crops/CropEditor";
import { NotFound } from "@/components/shell/Trouble";
import { usePlace } from "@/stores/hooks";
import { MAX_CROPS } from "@/stores/place";

export default function EditCrop(): ReactNode {
  const { id, slot } = useLocalSearchParams<{ id: string; slot: string }>();
  const place = usePlace(id);
  const isSlot = /^\d$/.test(slot) && Number(slot) < MAX_CROPS;
  return place && isSlot ? (
    <CropEditor key={id + slot} place={place} slot={Number(slot)} />
  ) : (
    <NotFound />
  );
}
