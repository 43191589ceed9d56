import { LANGUAGES } from "@/language/languages";
import { PACKS } from "@/language/packs";
import { entriesOf } from "@/dev/tableEntries";

import { keysInUse } from "./keysInUse";

const tableOf = (language) => Object.fromEntries(entriesOf(PACKS[language]().table));
const english = tableOf("en");
const placeholders = (text: string) => (text.match(/\{\{.*?\}\}/g) ?? []).sort();

/** What really is written as in English. */
const SYMBOLS = ["", "C", "F", "km/h", "mph", "mm"];
const SHARED_WORDS = {
  es: ["Acres", "Normal"],
  pt: ["Acres", "Hectares", "Normal"],
  fr: ["Acres", "Date", "Hectares", "Type", "Version"],
  hi: [],
  sw: [],
  id: ["Data", "minus", "Sprinkler"],
};

describe.each(LANGUAGES.slice(1))("the %s table", (language) => {
  const table = tableOf(language);

  test("has exactly the English keys, none of them empty", () => {
    expect(Object.keys(table).sort()).toEqual(Object.keys(english).sort());
    expect(Object.keys(table).filter((key) => table[key].trim() === "")).toEqual([]);
  });

  test("keeps every placeholder", () => {
    for (const [key, text] of Object.entries(table)) {
      const weekday = language === "hi" && /^day\.\w+\.tomorrow$/.test(key) ? "{{weekday}}" : "";
      expect([key, placeholders(text)]).toEqual([key, placeholders(english[key] + weekday)]);
    }
  });

  test("has nothing left in English", () => {
    const same = Object.keys(table).filter(
      (key) => table[key] === english[key] && !key.startsWith("date."),
    );
    const words = same.map((key) =>
      table[key].replace(/\{\{.*?\}\}|Open-Meteo\.com|[^A-Za-z/ ]/g, "").trim(),
    );
    expect(words.filter((text) => ![...SYMBOLS, ...SHARED_WORDS[language]].includes(text))).toEqual(
      [],
    );
  });

  test("avoids what Public Sans cannot draw", () => {
    expect(Object.values(table).filter((text) => /[\u202f\u2190-\u21ff]/.test(text))).toEqual([]);
  });
});

test("every key is used", () => {
  const used = keysInUse();
  expect(Object.keys(english).filter((key) => !used.has(key.replace(/_one$/, "")))).toEqual([]);
});
