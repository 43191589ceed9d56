import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { DayDetail } from "@/components/day/DayDetail";
import { NotFound } from "@/components/shell/Trouble";
import { addDays } from "@/forecast/calendar";
import { useActivePlace, useOutlook } from "@/stores/hooks";

export default function Day(): ReactNode {
  const asked = useLocalSearchParams<{ date: string }>().date;
  const place = useActivePlace();
  const outlook = useOutlook(place?.id ?? "");
  // A day left open past midnight rolls over, as Home does.
  const date = outlook && asked === addDays(outlook.today, -1) ? outlook.today : asked;
  if (!place || !outlook?.dates.includes(date)) return <NotFound what="noDay" />;
  return <DayDetail place={place} outlook={outlook} date={date} />;
}
