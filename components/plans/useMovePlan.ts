import { useCallback, useRef } from "react";

import { phrase } from "@/advice/advice";
import type { Slot } from "@/advice/plans/planFit";
import type { Words } from "@/language/words";
import { useApp } from "@/stores/hooks";
import { type Plan, planName, timesOf } from "@/stores/plan";

export type MovePlan = (plan: Plan, to: Slot, words: Words) => void;

const DOUBLE_TAP_MS = 600;

/** Moves a saved plan, says so, and offers to undo it. */
export function useMovePlan(): MovePlan {
  const { plans, notices } = useApp();
  const lastMove = useRef({ planId: "", at: -Infinity });

  return useCallback(
    (plan, to, words) => {
      // A move slides the next plan under the finger, where a double tap would move that too.
      const at = performance.now();
      if (plan.id !== lastMove.current.planId && at - lastMove.current.at < DOUBLE_TAP_MS) return;
      lastMove.current = { planId: plan.id, at };

      const text = words.sentences([
        planName(words.t, plan),
        phrase("plans.moved", { day: to.date, span: to }),
      ]);
      const undo = (): Promise<void> => plans.put(plan).catch(notices.reportFailedSave);
      plans
        .put({ ...plan, ...timesOf(to) })
        .then(() => notices.show({ message: { text }, undo }), notices.reportFailedSave);
    },
    [plans, notices],
  );
}
