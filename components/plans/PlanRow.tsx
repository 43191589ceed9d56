import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { isWarning } from "@/advice/advice";
import { fitInFull, fitName, staleNote } from "@/language/passages";
import { capitalised, type Words } from "@/language/words";
import { useStatus } from "@/stores/hooks";
import { type Place, placeName } from "@/stores/place";
import { type Plan, planName, slotOf } from "@/stores/plan";

import { AdviceRow } from "../advice/AdviceRow";
import { layout } from "../ui/layout";
import { Caption } from "../ui/Text";
import { Touch } from "../ui/Touch";
import { useWords } from "../ui/useWords";
import { BetterTimes } from "./BetterTimes";
import type { MovePlan } from "./useMovePlan";
import { useRating } from "./useRating";

type Props = { plan: Plan; place: Place; onMove: MovePlan };

export const PlanRow = memo(function PlanRow({ plan, place, onMove }: Props): ReactNode {
  const now = useStatus((status) => status.now);
  const slot = slotOf(plan);
  const { fit, forecast, today } = useRating(slot, place);
  const { words, aloud } = useWords(today);

  const name = planName(words.t, plan);
  const age = staleNote(words, forecast, now);
  const whenAndWhere = ({ span, t }: Words): string =>
    `${capitalised(span(slot))}, ${placeName(t, place)}`;
  const spoken = [
    name,
    whenAndWhere(aloud),
    fitInFull(aloud, fit),
    staleNote(aloud, forecast, now),
  ];

  return (
    <View style={[layout.gutters, styles.plan]}>
      <Touch
        testID="plan-row"
        label={aloud.sentences(spoken)}
        onPress={() => router.navigate(`/plans/${plan.id}`)}
      >
        <AdviceRow picture={plan.kind} label={whenAndWhere(words)} answer={name} level={fit?.level}>
          <Caption>
            <Caption tone={fit?.level ?? "muted"}>{words.sentences([fitName(words, fit)])}</Caption>{" "}
            {words.sentences([...(fit?.tips ?? []), age])}
          </Caption>
        </AdviceRow>
      </Touch>
      {fit && isWarning(fit.level) && (
        <BetterTimes slot={slot} place={place} onPick={(offer) => onMove(plan, offer, words)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  plan: { paddingVertical: 10 },
});
