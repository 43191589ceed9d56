import { type ReactNode, useMemo, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { STEP_MINUTES } from "@/advice/plans/betterTimes";
import { addDays, minutesOf, timeOf } from "@/forecast/calendar";
import type { WallClock } from "@/forecast/clock";
import { FORECAST_DAYS } from "@/forecast/forecast";
import { capitalised } from "@/language/words";
import { usePlaces } from "@/stores/hooks";
import { placeName } from "@/stores/place";

import { optionsOf } from "../ui/Choices";
import { FieldError } from "../ui/Field";
import { PickerRow } from "../ui/PickerRow";
import { useWords } from "../ui/useWords";
import { dateFault, endFault, type PlanValues } from "./planValues";

const MIDNIGHT = 24 * 60;
const QUARTER_HOURS = Array.from({ length: MIDNIGHT / STEP_MINUTES + 1 }, (_, step) =>
  timeOf(step * STEP_MINUTES),
);

/** Where and when a plan is. `clock` is that of the chosen place. */
export function WhenFields({
  control,
  clock,
}: {
  control: Control<PlanValues>;
  clock: WallClock;
}): ReactNode {
  const { words } = useWords(clock.date);
  const { t } = words;
  const places = usePlaces();

  const rule = (faultOf: typeof dateFault | typeof endFault) => (_: string, values: PlanValues) => {
    const fault = faultOf(values, clock);
    return !fault || t(`plans.${fault}`);
  };
  const place = useController({ control, name: "placeId" }).field;
  const date = useController({
    control,
    name: "date",
    rules: { validate: rule(dateFault), deps: "endTime" },
  });
  const start = useController({ control, name: "startTime", rules: { deps: "endTime" } }).field;
  const end = useController({ control, name: "endTime", rules: { validate: rule(endFault) } });

  const week = Array.from({ length: FORECAST_DAYS }, (_, ahead) => addDays(clock.date, ahead));
  const dates = optionsOf([...new Set([date.field.value, ...week])].sort(), (each) =>
    capitalised(week.slice(0, 2).includes(each) ? words.day(each) : words.date(each, "short")),
  );
  const times = useMemo(
    () => optionsOf(QUARTER_HOURS, (time) => words.time(minutesOf(time))),
    [words],
  );

  const [length] = useState(minutesOf(end.field.value) - minutesOf(start.value));

  /** Until the user sets the end themselves, it keeps the plan's length. */
  function changeStart(time: string): void {
    start.onChange(time);
    if (!end.fieldState.isTouched)
      end.field.onChange(timeOf(Math.min(MIDNIGHT, minutesOf(time) + length)));
  }

  function changeEnd(time: string): void {
    end.field.onChange(time);
    end.field.onBlur();
  }

  return (
    <>
      <Pair error={date.fieldState.error?.message}>
        <PickerRow
          label={t("plans.place")}
          options={places.map((each) => ({ value: each.id, label: placeName(t, each) }))}
          value={place.value}
          onChange={place.onChange}
        />
        <PickerRow
          testID="plan-date"
          label={t("plans.date")}
          options={dates}
          value={date.field.value}
          onChange={date.field.onChange}
        />
      </Pair>
      <Pair error={end.fieldState.error?.message}>
        <PickerRow
          testID="plan-start"
          label={t("plans.start")}
          options={times.slice(0, -1)}
          value={start.value}
          onChange={changeStart}
        />
        <PickerRow
          testID="plan-end"
          label={t("plans.end")}
          options={times.slice(1)}
          value={end.field.value}
          onChange={changeEnd}
        />
      </Pair>
    </>
  );
}

/** Side by side where they fit. */
function Pair({
  error,
  children: [first, second],
}: {
  error?: string;
  children: [ReactNode, ReactNode];
}): ReactNode {
  return (
    <View>
      <View style={styles.pair}>
        <View style={styles.half}>{first}</View>
        <View style={styles.half}>{second}</View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", rowGap: 20 },
  half: { minWidth: "50%", maxWidth: "100%", paddingRight: 8 },
});
