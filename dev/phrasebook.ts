// Prints every sentence of one language with sample figures, as shown and as spoken.
import { parseArgs } from "node:util";

import type { Params, Timing } from "@/advice/advice";
import { languageOf, LANGUAGES } from "@/language/languages";
import { PACKS } from "@/language/packs";
import type { TextKey } from "@/language/table";
import { wordsFor } from "@/language/words";

import { entriesOf } from "./tableEntries";

const TODAY = "2027-05-03";
const SHAPES: Timing["shape"][] = ["span", "around", "until", "after", "onAndOff"];
const SAMPLES: Params[] = [
  { time: 0, span: { start: 360, end: 660 }, day: TODAY, temp: -5, rain: 0.4, count: 1 },
  { time: 60, span: { start: 660, end: 840 }, day: "2027-05-04", temp: 1, rain: 1, count: 3 },
  { time: 720, span: { start: 540, end: 720 }, day: "2027-05-05", temp: 0, rain: 14, count: 8 },
  {
    time: 780,
    span: { start: 780, end: 975 },
    day: "2027-05-08",
    temp: 34,
    rain: 25,
    count: 45000,
  },
];

function samplesFor(key: TextKey, template: string): Params[] {
  const isNight = key.startsWith("verdict.night");
  const shapes = [
    ...SHAPES,
    ...(isNight ? (["untilMorning"] as const) : (["mostOfDay", "restOfDay"] as const)),
  ];
  const span = isNight ? { start: 60, end: 240 } : { start: 780, end: 960 };
  const samples = template.includes("{{when}}")
    ? shapes.map((shape) => ({ ...SAMPLES[2], when: { ...span, shape } }))
    : SAMPLES;
  const canBeRough = key.startsWith("verdict.") && !isNight;
  return canBeRough ? [...samples, { ...samples[3], rough: true }] : samples;
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { "twelve-hour": { type: "boolean", default: false } },
});
const language = languageOf(positionals[0] ?? "");
if (!language)
  throw new Error(`Usage: npm run phrasebook -- <${LANGUAGES.join("|")}> [--twelve-hour]`);

const style = {
  language,
  tempUnit: "C",
  windUnit: "kmh",
  rainUnit: "mm",
  twelveHour: values["twelve-hour"],
} as const;
const written = wordsFor(style, { today: TODAY });
const spoken = wordsFor(style, { today: TODAY, spoken: true });
const common: Params = {
  lastDay: "2027-05-09",
  nights: [TODAY, "2027-05-06"],
  high: 22,
  low: 14,
  wind: 28,
  percent: 65,
  crop: "tomato",
};

for (const [textKey, template] of entriesOf(PACKS[language]().table)) {
  const isAdvice =
    /\{\{(time|span|when|day|lastDay|nights|temp|high|wind|rain|percent|amount|crop)\b/.test(
      template,
    );
  if (!isAdvice || textKey.startsWith("figure.")) {
    console.log(`${textKey}: ${template}`);
    continue;
  }
  // The plural key's samples include a count of one.
  if (textKey.endsWith("_one")) continue;
  const phrases = samplesFor(textKey, template).map((sample) => ({
    textKey,
    params: { ...common, ...sample },
  }));
  console.log(`${textKey}:`);
  for (const line of new Set(phrases.map(written.say))) console.log(`    ${line}`);
  console.log(`    (aloud) ${spoken.sentences(phrases.slice(0, 1))}`);
}
