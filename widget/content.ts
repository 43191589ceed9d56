import { byImportance, cardsFor } from "@/advice/cards";
import type { Condition, Sky } from "@/advice/condition";
import { verdictFor } from "@/advice/verdict/verdict";
import { isOlderThan } from "@/forecast/age";
import { HOUR_MS } from "@/forecast/calendar";
import { type Outlook, outlookAt } from "@/forecast/outlook";
import type { Language } from "@/language/languages";
import { ageNote, cardInBrief, highAndLow, lineOf, verdictPhrases } from "@/language/passages";
import { capitalised, type Style, type Words, wordsFor } from "@/language/words";
import type { Services } from "@/services/services";
import { modeOf, type Place, placeName } from "@/stores/place";
import { defaultSettings, type Settings, styleOf } from "@/stores/settings";

import { readSnapshot } from "./snapshot";

export type WidgetServices = Pick<Services, "storage" | "now" | "fetch" | "preferences">;

type WidgetWeather = {
  date: string;
  sky: Sky;
  isNight: boolean;
  range: string;
  /** The most important card, for the larger size. */
  card: string | undefined;
  age: string | undefined;
};

export type WidgetContent = {
  language: Language;
  condition: Condition;
  title: string;
  /** The verdict, or what to do to get one. */
  message: string;
  weather?: WidgetWeather;
  /** The widget is drawn as a bitmap, so a screen reader has only this. */
  spoken: string;
  link: string;
};

const AGE_SHOWN_AFTER_MS = 6 * HOUR_MS;

/** Never rejects: whatever state the storage is in, there is something to draw. */
export async function widgetContent(services: WidgetServices): Promise<WidgetContent> {
  const snapshot = await readSnapshot(services).catch(() => undefined);
  const settings = snapshot?.settings ?? defaultSettings(services.preferences());
  const style = styleOf(settings);
  const { t, sentences } = wordsFor(style, { today: null });
  const place = snapshot?.place;

  const title = place ? placeName(t, place) : "Plainsky";
  const link = `plainsky:///${place ? `places/${encodeURIComponent(place.id)}/open` : ""}`;
  const frame = { language: style.language, title, link };
  const now = services.now();
  const outlook = snapshot?.forecast && outlookAt(snapshot.forecast, now);
  if (place && outlook)
    return { ...frame, ...describeToday({ place, settings, style, outlook, now }) };

  const hint = snapshot && !snapshot.isDamaged ? "widget.noPlace" : "widget.unavailable";
  const message = place ? sentences([t("forecast.none"), t("forecast.noneHint")]) : t(hint);
  return { ...frame, condition: "fog", message, spoken: sentences([title, message]) };
}

type Subject = { place: Place; settings: Settings; style: Style; outlook: Outlook; now: number };

function describeToday({
  place,
  settings,
  style,
  outlook,
  now,
}: Subject): Omit<WidgetContent, "language" | "title" | "link"> {
  const { today, forecast } = outlook;
  const day = outlook.day(today);
  const mode = modeOf(place, settings.defaultMode);
  const verdict = verdictFor(outlook, today, mode);
  // The verdict already tells of any frost.
  const card = byImportance(cardsFor(outlook, today, mode, place.crops)).find(
    ({ kind }) => kind !== "frost",
  );
  const ageIn = (words: Words): string | undefined =>
    isOlderThan(AGE_SHOWN_AFTER_MS, forecast, now) ? ageNote(words, forecast, now) : undefined;

  const words = wordsFor(style, { today });
  const aloud = wordsFor(style, { today, spoken: true });
  return {
    condition: verdict.condition,
    message: lineOf(words, verdictPhrases(verdict)),
    weather: {
      date: capitalised(words.date(today, "short")),
      sky: verdict.sky,
      isNight: verdict.isNight,
      range: `${words.temp(day.maxC)} / ${words.temp(day.minC)}`,
      card: card && cardInBrief(words, card, today),
      age: ageIn(words),
    },
    spoken: aloud.sentences([
      placeName(aloud.t, place),
      aloud.date(today),
      ...verdictPhrases(verdict),
      highAndLow(day),
      ageIn(aloud),
    ]),
  };
}
