import type { IsoDate } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";

import { type Advice, isWarning, type Level, type Mode } from "./advice";
import { laundryAdvice } from "./city/laundry";
import { outdoorAdvice } from "./city/outdoor";
import { temperatureAdvice } from "./city/temperature";
import { umbrellaAdvice } from "./city/umbrella";
import type { Crop } from "./farm/crops";
import { dryingAdvice } from "./farm/drying";
import { drySpellAdvice } from "./farm/drySpell";
import { fertiliserAdvice } from "./farm/fertiliser";
import { fieldHeatAdvice, stormAdvice } from "./farm/fieldSafety";
import { frostAdvice } from "./farm/frost";
import { irrigationAdvice } from "./farm/irrigation";
import { sprayAdvice } from "./farm/spray";

/** A rule that returns nothing has nothing to say that day. */
type Rule = (outlook: Outlook, date: IsoDate, crops: Crop[]) => Advice | undefined;

const RULES: Record<Mode, Rule[]> = {
  city: [umbrellaAdvice, laundryAdvice, outdoorAdvice, temperatureAdvice],
  farmer: [
    sprayAdvice,
    irrigationAdvice,
    frostAdvice,
    stormAdvice,
    fieldHeatAdvice,
    fertiliserAdvice,
    dryingAdvice,
    drySpellAdvice,
  ],
};

export function cardsFor(outlook: Outlook, date: IsoDate, mode: Mode, crops: Crop[]): Advice[] {
  return RULES[mode].flatMap((rule) => rule(outlook, date, crops) ?? []);
}

const URGENCY: Record<Level, number> = { poor: 3, caution: 2, good: 1, unknown: 0 };

/** Ignoring these warnings costs health or a harvest; ignoring the rest costs a day. */
const HIGH_STAKES: Partial<Record<Advice["kind"], number>> = {
  storm: 5,
  fieldHeat: 4,
  frost: 3,
  temperature: 2,
  umbrella: 2,
};

function importance({ kind, level }: Advice): number {
  return URGENCY[level] + (isWarning(level) ? (HIGH_STAKES[kind] ?? 0) : 0);
}

/** The cards that say something, the most important first. */
export function byImportance(cards: Advice[]): Advice[] {
  return cards
    .filter((card) => card.level !== "unknown")
    .sort((a, b) => importance(b) - importance(a));
}
