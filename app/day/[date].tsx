import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { DayDetail } from "@/components/day/DayDetail";
import { NotFound } from "@/components/shell/Trouble";
import { useActivePlace, useOutlook } from "@/stores/hooks";

export default function Day(): ReactNode {
  const { date } = useLocalSearchParams<{ date: string }>();
  const place = useActivePlace();
  const outlook = useOutlook(place?.id ?? "");
  if (!place || !outlook?.dates.includes(date)) return <NotFound what="noDay" />;
  return <DayDetail place={place} outlook={outlook} date={date} />;
}
