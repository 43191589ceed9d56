import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { phrase } from "@/advice/advice";
import { skyOfHour } from "@/advice/condition";
import { highAndLow, verdictPhrases } from "@/language/passages";

import { layout } from "../ui/layout";
import { Sentence } from "../ui/Sentence";
import { Text } from "../ui/Text";
import { useWords } from "../ui/useWords";
import { Headline } from "../weather/Headline";
import { SkyIcon } from "../weather/SkyIcon";
import type { Briefing } from "./useBriefing";

type Props = { briefing: Briefing; isShown?: boolean };

/** The verdict, the large temperature and the day's figures. */
export function DayHeadline({
  briefing: { outlook, date, verdict },
  isShown = true,
}: Props): ReactNode {
  const { words, aloud } = useWords(outlook.today);
  const day = outlook.day(date);
  const now = date === outlook.today ? outlook.now : undefined;
  const temp = now?.tempC ?? day.maxC;
  const sky = now ? skyOfHour(now) : verdict.sky;
  const range = highAndLow(day);
  const figures = [
    now ? phrase("forecast.feelsHighLow", { ...range.params, temp: now.feelsC }) : range,
    phrase("forecast.rainWind", { percent: verdict.chance, wind: (now ?? day).windKmh }),
  ];
  const spokenFigures = [
    now && phrase("forecast.nowIs", { temp }),
    aloud.t(`sky.${sky}`),
    ...figures,
  ];

  return (
    <View>
      <Headline
        testID={isShown ? "verdict" : undefined}
        phrases={verdictPhrases(verdict)}
        today={outlook.today}
      />
      {outlook.dates.includes(date) && (
        <Sentence label={aloud.sentences(spokenFigures)} style={layout.gutters}>
          <View style={styles.temperature}>
            <SkyIcon sky={sky} isNight={now?.daylight === false} size={96} />
            <Text size="temperature" maxFontSizeMultiplier={1.3}>
              {words.temp(temp)}
            </Text>
          </View>
          {figures.map((line) => (
            <Text key={line.textKey} size="label" centred style={styles.figures}>
              {words.say(line)}
            </Text>
          ))}
        </Sentence>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  temperature: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 6,
    marginTop: 2,
    alignItems: "center",
    justifyContent: "center",
  },
  figures: { marginBottom: 3 },
});
