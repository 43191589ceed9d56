import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { phrase } from "@/advice/advice";
import { skyOfHour } from "@/advice/condition";
import { isWet } from "@/advice/rain";
import type { Outlook } from "@/forecast/outlook";
import type { Hour } from "@/forecast/timeline";

import { Icon } from "../ui/Icon";
import { usePalette } from "../ui/look";
import { Sentence } from "../ui/Sentence";
import { Caption, Text } from "../ui/Text";
import { useWords } from "../ui/useWords";
import { SkyIcon } from "../weather/SkyIcon";
import { hourAloud, hourName } from "./hourText";

export function HourRows({ outlook, hours }: { outlook: Outlook; hours: Hour[] }): ReactNode {
  const { words, aloud } = useWords(outlook.today);
  const { line } = usePalette();

  return hours.map((hour) => {
    const details = phrase("forecast.hourDetails", {
      temp: hour.feelsC,
      rain: hour.rainMm,
      wind: hour.windKmh,
    });
    const tone = isWet(hour) ? "rain" : "muted";
    return (
      <Sentence
        key={hour.index}
        testID="hour-row"
        label={aloud.sentences([hourAloud(aloud, outlook, hour), details])}
        style={[styles.row, { borderColor: line }]}
      >
        <View style={styles.figures}>
          <Text size="header" style={styles.time}>
            {hourName(words, outlook, hour)}
          </Text>
          <SkyIcon sky={skyOfHour(hour)} isNight={!hour.daylight} size={34} />
          <Text size="header" style={styles.temperature}>
            {words.temp(hour.tempC)}
          </Text>
          <View style={styles.chance}>
            <Icon name="water-drop" size={16} tone={tone} />
            <Text tone={tone}>{words.percent(hour.chance)}</Text>
          </View>
        </View>
        <Caption size="small">{words.say(details)}</Caption>
      </Sentence>
    );
  });
}

const styles = StyleSheet.create({
  row: { paddingTop: 4, paddingBottom: 8, borderBottomWidth: 1 },
  figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  time: { flexGrow: 1 },
  temperature: { minWidth: 64 },
  chance: { flexDirection: "row", alignItems: "center", gap: 2, minWidth: 68 },
});
