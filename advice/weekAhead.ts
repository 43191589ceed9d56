import type { Outlook } from "@/forecast/outlook";
import type { Day } from "@/forecast/timeline";

import type { Mode, Phrase } from "./advice";
import type { Crop } from "./farm/crops";
import { farmFlags, type FarmNote, workPlan } from "./farm/workPlan";
import type { NonEmpty } from "./lists";
import { type Verdict, verdictFor } from "./verdict/verdict";
import { weekSummary } from "./weekSummary";

export type DayAhead = { day: Day; verdict: Verdict; flags: FarmNote[] };
export type WeekAhead = { summary: NonEmpty<Phrase>; workPlan: FarmNote[]; days: DayAhead[] };

export function weekAhead(outlook: Outlook, mode: Mode, crops: Crop[] = []): WeekAhead {
  const isFarm = mode === "farmer";
  return {
    summary: weekSummary(outlook),
    workPlan: isFarm ? workPlan(outlook) : [],
    days: outlook.dates.map((date) => ({
      day: outlook.day(date),
      // A row's flags already tell of frost.
      verdict: { ...verdictFor(outlook, date, mode), frost: undefined },
      flags: isFarm ? farmFlags(outlook, date, crops) : [],
    })),
  };
}
