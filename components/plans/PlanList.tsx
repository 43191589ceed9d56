import { FlashList } from "@shopify/flash-list";
import { memo, type ReactElement, type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { daysBetween } from "@/forecast/calendar";
import { capitalised } from "@/language/words";
import type { Plan } from "@/stores/plan";

import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { Touch } from "../ui/Touch";
import { useWords } from "../ui/useWords";
import { Credit } from "../weather/Credit";
import { PlanRow } from "./PlanRow";
import { type Entry, useAgenda } from "./useAgenda";
import { useFreshForecasts } from "./useFreshForecasts";
import { useMovePlan } from "./useMovePlan";

type Row = ({ type: "date" | "plan" } & Entry) | { type: "past" };

export const PlanList = memo(function PlanList({ plans }: { plans: Plan[] }): ReactNode {
  const { t } = useTranslation();
  const { ahead, past } = useAgenda(plans);
  const [showsPast, setShowsPast] = useState(false);
  const move = useMovePlan();
  useFreshForecasts(ahead.map(({ place }) => place.id));

  const rows = useMemo((): Row[] => {
    if (past.length === 0) return underDates(ahead);
    return [...underDates(ahead), { type: "past" }, ...(showsPast ? underDates(past) : [])];
  }, [ahead, past, showsPast]);

  function renderRow({ item }: { item: Row }): ReactElement {
    if (item.type === "plan") return <PlanRow plan={item.plan} place={item.place} onMove={move} />;
    if (item.type === "date") return <DateHeading {...item} />;
    const label = t("plans.past", { total: past.length });
    return (
      <Touch
        label={label}
        aria-expanded={showsPast}
        onPress={() => setShowsPast(!showsPast)}
        style={[layout.row, layout.gutters, styles.heading]}
      >
        <Text size="answer" tone="muted" style={layout.shrink}>
          {label}
        </Text>
        <Icon name={showsPast ? "expand-less" : "expand-more"} tone="muted" />
      </Touch>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      getItemType={(row) => row.type}
      keyExtractor={(row) => (row.type === "past" ? row.type : row.type + row.plan.id)}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        ahead.length === 0 ? (
          <Text size="answer" style={[layout.gutters, styles.heading]}>
            {t("plans.noneAhead")}
          </Text>
        ) : null
      }
      ListFooterComponent={ahead.length > 0 ? Credit : null}
    />
  );
});

function underDates(entries: Entry[]): Row[] {
  return entries.flatMap((entry, index): Row[] => {
    const row: Row = { type: "plan", ...entry };
    return entry.plan.date === entries[index - 1]?.plan.date
      ? [row]
      : [{ type: "date", ...entry }, row];
  });
}

function DateHeading({ plan: { date }, today }: Entry): ReactNode {
  const { words } = useWords(today);
  const isNear = [0, 1].includes(daysBetween(today, date));
  // The date has the weekday that Hindi adds to "tomorrow" in brackets.
  const [nearName] = words.day(date).split(" (");
  return (
    <Text role="heading" style={[layout.gutters, styles.heading]}>
      {capitalised(isNear ? `${nearName}, ${words.date(date)}` : words.date(date))}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4, paddingTop: 16, paddingBottom: 4 },
});
