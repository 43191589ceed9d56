import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { phrase } from "@/advice/advice";
import type { DayAhead } from "@/advice/weekAhead";
import type { IsoDate } from "@/forecast/calendar";
import { highAndLow, lineOf, verdictPhrases } from "@/language/passages";
import { capitalised, type Words } from "@/language/words";

import { LevelLine } from "../advice/LevelLine";
import { layout } from "../ui/layout";
import { Caption, Text } from "../ui/Text";
import { Touch } from "../ui/Touch";
import { useWords } from "../ui/useWords";
import { Gradient } from "../weather/Gradient";
import { ReadingMark } from "../weather/ReadingMark";
import { SkyIcon } from "../weather/SkyIcon";

export function dayAloud(aloud: Words, { day, verdict, flags }: DayAhead): string {
  return aloud.sentences([
    capitalised(aloud.day(day.date)),
    ...verdictPhrases(verdict),
    highAndLow(day),
    phrase("forecast.rainChance", { percent: verdict.chance }),
    ...flags.flatMap((flag) => flag.phrases),
  ]);
}

export const WeekRow = memo(function WeekRow({
  ahead,
  today,
}: {
  ahead: DayAhead;
  today: IsoDate;
}): ReactNode {
  const { words, aloud } = useWords(today);
  const { day, verdict, flags } = ahead;
  return (
    <Touch
      testID="day-row"
      label={dayAloud(aloud, ahead)}
      onPress={() => router.navigate(`/day/${day.date}`)}
      style={[layout.gutters, styles.row]}
    >
      <ReadingMark topic={day.date} />
      <Gradient condition={verdict.condition} style={styles.tile}>
        <SkyIcon sky={verdict.sky} isNight={verdict.isNight} size={36} />
        <Text size="small">{words.percent(verdict.chance)}</Text>
      </Gradient>
      <View style={styles.text}>
        <View style={styles.heading}>
          <Caption style={styles.name}>{capitalised(words.day(day.date))}</Caption>
          <Text>{words.temp(day.maxC)}</Text>
          <Text tone="muted" style={styles.low}>
            {words.temp(day.minC)}
          </Text>
        </View>
        <Text size="header">{lineOf(words, verdictPhrases(verdict))}</Text>
        {flags.map(({ kind, level, phrases }) => (
          <LevelLine key={kind} level={level} text={phrases.map(words.say).join("\n")} />
        ))}
      </View>
    </Touch>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 14, paddingVertical: 7 },
  tile: {
    minWidth: 54,
    minHeight: 66,
    paddingHorizontal: 4,
    paddingBottom: 4,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { flex: 1, justifyContent: "center", gap: 2 },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
  name: { flexGrow: 1 },
  low: { minWidth: 36, textAlign: "right" },
});
