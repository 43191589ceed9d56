// Prints the advice for saved Open-Meteo replies, to reproduce what a user saw.
import { readdirSync, readFileSync, statSync } from "node:fs";
import { basename, join } from "node:path";
import { parseArgs } from "node:util";

import { MODES } from "@/advice/advice";
import { cardsFor } from "@/advice/cards";
import { verdictFor } from "@/advice/verdict/verdict";
import { weekAhead } from "@/advice/weekAhead";
import type { Forecast } from "@/forecast/forecast";
import { readReply } from "@/forecast/openMeteo/readReply";
import { type Outlook, outlookAt } from "@/forecast/outlook";
import { languageOf, LANGUAGES } from "@/language/languages";
import { cardInFull, verdictPhrases } from "@/language/passages";
import { type Style, wordsFor } from "@/language/words";

const USAGE = `Usage: npm run replay -- <file or folder> [options]
  --at 6,12,18,23     hours on the place's clock
  --date 2027-05-03   one date only
  --mode ${MODES.join("|")}
  --language ${LANGUAGES.join("|")}`;

function replayFile(
  file: string,
  hours: number[],
  date: string,
  print: (outlook: Outlook) => void,
): void {
  const reply = readReply(JSON.parse(readFileSync(file, "utf8")));
  for (const { time } of reply.hourly) {
    if (!time.startsWith(date) || !hours.includes(Number(time.slice(11, 13)))) continue;
    const forecast: Forecast = {
      ...reply,
      placeId: file,
      fetchedAt: time,
      source: "primary",
      latitude: 0,
      longitude: 0,
    };
    const outlook = outlookAt(forecast, Date.parse(time));
    console.log(`\n${basename(file)} at ${time}`);
    if (outlook) print(outlook);
    else console.log("  The reply has no daily row for this date.");
  }
}

function printAdvice(outlook: Outlook, style: Style, only?: string): void {
  const { today } = outlook;
  const words = wordsFor(style, { today });
  for (const mode of MODES.filter((each) => !only || each === only)) {
    const verdict = verdictFor(outlook, today, mode);
    console.log(`  ${mode} [${verdict.condition}] ${words.sentences(verdictPhrases(verdict))}`);
    for (const card of cardsFor(outlook, today, mode, [])) {
      console.log(`    ${card.level.padEnd(7)} ${cardInFull(words, card, today)}`);
    }
    const { summary, workPlan } = weekAhead(outlook, mode);
    console.log(
      `    week    ${words.sentences([...summary, ...workPlan.flatMap((note) => note.phrases)])}`,
    );
  }
}

function main(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      at: { type: "string", default: "6,12,18,23" },
      date: { type: "string", default: "" },
      mode: { type: "string" },
      language: { type: "string", default: "en" },
    },
  });
  const [path] = positionals;
  const language = languageOf(values.language);
  const hours = values.at.split(",").map(Number);
  const knowsMode = !values.mode || MODES.some((mode) => mode === values.mode);
  if (!path || !language || !knowsMode || !hours.every((hour) => hour >= 0 && hour < 24))
    throw new Error(USAGE);

  const style: Style = {
    language,
    tempUnit: "C",
    windUnit: "kmh",
    rainUnit: "mm",
    twelveHour: true,
  };
  const files = statSync(path).isDirectory()
    ? readdirSync(path)
        .filter((name) => name.endsWith(".json"))
        .map((name) => join(path, name))
    : [path];
  for (const file of files) {
    try {
      replayFile(file, hours, values.date, (outlook) => printAdvice(outlook, style, values.mode));
    } catch (error) {
      fail(error, `${file} is not a forecast reply: `);
    }
  }
}

function fail(error: unknown, context = ""): void {
  console.error(context + (error as Error).message);
  process.exitCode = 1;
}

try {
  main();
} catch (error) {
  fail(error);
}
