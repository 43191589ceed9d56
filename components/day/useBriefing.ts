import { useMemo } from "react";

import type { Mode } from "@/advice/advice";
import { type Verdict, verdictFor } from "@/advice/verdict/verdict";
import type { IsoDate } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";
import { useMode } from "@/stores/hooks";
import type { Place } from "@/stores/place";

/** One day at one place: what Home and Day Detail hand to their parts. */
export type Briefing = {
  place: Place;
  outlook: Outlook;
  date: IsoDate;
  mode: Mode;
  verdict: Verdict;
};

export function useBriefing(place: Place, outlook: Outlook, date: IsoDate): Briefing {
  const mode = useMode(place);
  return useMemo(
    () => ({ place, outlook, date, mode, verdict: verdictFor(outlook, date, mode) }),
    [place, outlook, date, mode],
  );
}
