import { daysBetween, type IsoDate, weekdayOf } from "@/forecast/calendar";

import type { Translate } from "./translator";

export const DAY_FORMS = ["name", "on", "from", "until", "night"] as const;
export type DayForm = (typeof DAY_FORMS)[number];

// prettier-ignore
const MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"] as const;

/** "tomorrow", "on Friday", "tonight". With no `today`, every day goes by its weekday. */
export function dayWords(
  t: Translate,
  date: IsoDate,
  form: DayForm,
  today: IsoDate | null,
): string {
  const weekday = weekdayOf(date);
  const ahead = today === null ? NaN : daysBetween(today, date);
  if (ahead === 0) return t(`day.${form}.today`);
  // Hindi has one word for yesterday and tomorrow, so its table adds the weekday.
  if (ahead === 1) return t(`day.${form}.tomorrow`, { weekday: t(`day.name.${weekday}`) });
  if (ahead === -1 && form === "night") return t("day.night.ending");
  return t(`day.${form}.${weekday}`);
}

/** "Monday 3 May", or "Mon 3 May". */
export function dateWords(t: Translate, date: IsoDate, length: "long" | "short"): string {
  const month = MONTHS[Number(date.slice(5, 7)) - 1] ?? "jan";
  const isLong = length === "long";
  return t("date.pattern", {
    weekday: t(`day.${isLong ? "name" : "short"}.${weekdayOf(date)}`),
    number: Number(date.slice(8)),
    month: t(`date.${isLong ? "month" : "shortMonth"}.${month}`),
  });
}
