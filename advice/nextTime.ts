import type { Hour } from "@/forecast/timeline";

import { type Phrase, phrase } from "./advice";
import { spanOf } from "./hours";
import type { NonEmpty } from "./lists";

/** Every "no" has a "when". */
export function nextTime(run: NonEmpty<Hour> | undefined): Phrase {
  return run ? phrase("next.good", { day: run[0].date, span: spanOf(run) }) : phrase("next.none");
}
