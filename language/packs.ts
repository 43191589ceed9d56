import type { Clock } from "./clocks/clock";
import { englishClock } from "./clocks/en";
import { spanishClock } from "./clocks/es";
import { frenchClock } from "./clocks/fr";
import { hindiClock } from "./clocks/hi";
import { indonesianClock } from "./clocks/id";
import { portugueseClock } from "./clocks/pt";
import { swahiliClock } from "./clocks/sw";
import type { Language } from "./languages";
import type { Table } from "./table";
import en from "./tables/en.json";
import es from "./tables/es.json";
import fr from "./tables/fr.json";
import hi from "./tables/hi.json";
import id from "./tables/id.json";
import pt from "./tables/pt.json";
import sw from "./tables/sw.json";

/** Functions, so that Metro's inline requires load only the language in use. */
export const PACKS: Record<Language, () => { table: Table; clock: Clock }> = {
  en: () => ({ table: en, clock: englishClock }),
  es: () => ({ table: es, clock: spanishClock }),
  pt: () => ({ table: pt, clock: portugueseClock }),
  fr: () => ({ table: fr, clock: frenchClock }),
  hi: () => ({ table: hi, clock: hindiClock }),
  sw: () => ({ table: sw, clock: swahiliClock }),
  id: () => ({ table: id, clock: indonesianClock }),
};
