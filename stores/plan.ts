import * as v from "valibot";

import { PLAN_KINDS, type Slot } from "@/advice/plans/planFit";
import { minutesOf, timeOf } from "@/forecast/calendar";
import { CalendarDate, Instant } from "@/forecast/forecast";
import type { Translate } from "@/language/translator";

export const MAX_PLANS = 1000;
export const MAX_TITLE_LENGTH = 60;

const ClockTime = v.pipe(v.string(), v.isoTime());

export const PlanSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  /** Empty for the name of its kind, which follows the language. */
  title: v.string(),
  kind: v.picklist(PLAN_KINDS),
  placeId: v.string(),
  date: CalendarDate,
  startTime: ClockTime,
  endTime: v.union([ClockTime, v.literal("24:00")]),
  createdAt: Instant,
});

export type Plan = v.InferOutput<typeof PlanSchema>;
export type PlanTimes = Pick<Plan, "date" | "startTime" | "endTime">;

export function planName(t: Translate, { title, kind }: Pick<Plan, "title" | "kind">): string {
  return title || t(`plans.kinds.${kind}`);
}

export function slotOf({ kind, date, startTime, endTime }: PlanTimes & Pick<Plan, "kind">): Slot {
  return { kind, date, start: minutesOf(startTime), end: minutesOf(endTime) };
}

export function timesOf({ date, start, end }: Omit<Slot, "kind">): PlanTimes {
  return { date, startTime: timeOf(start), endTime: timeOf(end) };
}

export function byStart(a: Plan, b: Plan): number {
  const [first, second] = a.date === b.date ? [a.startTime, b.startTime] : [a.date, b.date];
  return Number(first > second) - Number(first < second);
}
