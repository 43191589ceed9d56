import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { IsoDate } from "@/forecast/calendar";
import { fitName } from "@/language/passages";
import { usePlans } from "@/stores/hooks";
import type { Place } from "@/stores/place";
import { byStart, type Plan, planName, slotOf } from "@/stores/plan";

import { LevelMark } from "../advice/LevelMark";
import { Picture } from "../advice/Picture";
import { LinkButton } from "../ui/buttons";
import { layout } from "../ui/layout";
import { Caption, Text } from "../ui/Text";
import { Touch } from "../ui/Touch";
import { useWords } from "../ui/useWords";
import { useRating } from "./useRating";

const MOST_LINES = 5;

/** A place's plans for one day, a line each. */
export function DayPlans({ place, date }: { place: Place; date: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const plans = usePlans()
    .value.filter((plan) => plan.placeId === place.id && plan.date === date)
    .sort(byStart);
  if (plans.length === 0) return null;

  return (
    <View style={[layout.gutters, styles.section]}>
      <Caption role="heading">{t("tab.plans")}</Caption>
      {plans.slice(0, MOST_LINES).map((plan) => (
        <PlanLine key={plan.id} plan={plan} place={place} />
      ))}
      {plans.length > MOST_LINES && (
        <LinkButton label={t("plans.more")} onPress={() => router.dismissTo("/plans")} />
      )}
    </View>
  );
}

function PlanLine({ plan, place }: { plan: Plan; place: Place }): ReactNode {
  const slot = slotOf(plan);
  const { fit, today } = useRating(slot, place);
  const { words, aloud } = useWords(today);
  const name = planName(words.t, plan);
  const rating = fitName(words, fit);

  return (
    <Touch
      testID="day-plan"
      label={aloud.sentences([`${name}, ${aloud.span(slot)}`, rating])}
      onPress={() => router.navigate(`/plans/${plan.id}`)}
      style={[layout.row, styles.line]}
    >
      <Picture of={plan.kind} />
      <Text style={layout.fill}>
        {name}, {words.span(slot)} · <Text tone={fit?.level ?? "muted"}>{rating}</Text>
      </Text>
      {fit && <LevelMark level={fit.level} />}
    </Touch>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: 14 },
  line: { gap: 16, paddingVertical: 4 },
});
