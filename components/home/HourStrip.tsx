import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useMemo, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { skyOfHour } from "@/advice/condition";
import { hoursFrom } from "@/advice/hours";
import { isWet } from "@/advice/rain";
import type { IsoDate } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";
import type { Hour } from "@/forecast/timeline";

import { hourAloud, hourName, hoursToShow } from "../day/hourText";
import { usePalette } from "../ui/look";
import { Sentence } from "../ui/Sentence";
import { Caption, Text } from "../ui/Text";
import { GUTTER } from "../ui/theme";
import { useWords } from "../ui/useWords";
import { SkyIcon } from "../weather/SkyIcon";

const FIRST_HOUR_TOMORROW = 6;
/** Wide enough to mount all 24 hours, so that a screen reader can reach each one. */
const DRAW_DISTANCE = 4000;

export function HourStrip({ outlook, date }: { outlook: Outlook; date: IsoDate }): ReactNode {
  const { ink, muted } = usePalette();
  const [progress] = useState(() => new Animated.Value(0));
  const hours = useMemo(() => {
    const first =
      date === outlook.today
        ? outlook.now
        : outlook.day(date).hours.find(({ hour }) => hour === FIRST_HOUR_TOMORROW);
    return first ? hoursToShow(outlook, hoursFrom(outlook, first, 24)) : [];
  }, [outlook, date]);

  if (hours.length === 0) return null;
  const left = progress.interpolate({
    inputRange: [0, 1],
    outputRange: ["0%", "75%"],
    extrapolate: "clamp",
  });
  return (
    <View>
      <FlashList
        horizontal
        data={hours}
        renderItem={({ item }) => <HourCell outlook={outlook} hour={item} />}
        drawDistance={DRAW_DISTANCE}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
          progress.setValue(
            contentOffset.x / Math.max(1, contentSize.width - layoutMeasurement.width),
          )
        }
      />
      <View style={[styles.rail, { backgroundColor: muted }]}>
        <Animated.View style={[styles.thumb, { left, backgroundColor: ink }]} />
      </View>
    </View>
  );
}

function HourCell({ outlook, hour }: { outlook: Outlook; hour: Hour }): ReactNode {
  const { words, aloud } = useWords(outlook.today);
  return (
    <Sentence testID="hour" label={hourAloud(aloud, outlook, hour)} style={styles.cell}>
      <Caption size="small">{hourName(words, outlook, hour)}</Caption>
      <SkyIcon sky={skyOfHour(hour)} isNight={!hour.daylight} size={34} />
      <Text size="header">{words.temp(hour.tempC)}</Text>
      <Caption size="small" tone={isWet(hour) ? "rain" : "muted"}>
        {words.percent(hour.chance)}
      </Caption>
    </Sentence>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: 12 },
  cell: {
    minWidth: 58,
    alignItems: "center",
    paddingHorizontal: 7,
    paddingTop: 14,
    paddingBottom: 12,
  },
  rail: { height: 1, marginHorizontal: GUTTER.weather, marginBottom: 2 },
  thumb: { position: "absolute", top: -1.5, width: "25%", height: 4 },
});
