import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { WeekAhead } from "@/advice/weekAhead";
import type { Outlook } from "@/forecast/outlook";
import { weekMessage } from "@/language/messages";
import { lineOf } from "@/language/passages";
import type { Place } from "@/stores/place";
import type { Passage } from "@/stores/voiceStore";

import { Picture } from "../advice/Picture";
import { layout } from "../ui/layout";
import { Sentence } from "../ui/Sentence";
import { Text } from "../ui/Text";
import { useWords } from "../ui/useWords";
import { Headline } from "../weather/Headline";
import { ReadingMark } from "../weather/ReadingMark";
import { ShareButton } from "../weather/ShareButton";
import { SpeakButton } from "../weather/SpeakButton";
import { dayAloud } from "./WeekRow";

type Props = { place: Place; outlook: Outlook; week: WeekAhead };

/** The week in a sentence and, for a farm, as a work plan. */
export function WeekOverview({ place, outlook, week }: Props): ReactNode {
  const { words, aloud } = useWords(outlook.today);
  const { summary, workPlan, days } = week;
  const passages = (): Passage[] => [
    { topic: "headline", text: aloud.sentences(summary) },
    ...workPlan.map(({ kind, phrases }) => ({ topic: kind, text: aloud.sentences(phrases) })),
    ...days.map((ahead) => ({ topic: ahead.day.date, text: dayAloud(aloud, ahead) })),
  ];

  return (
    <View style={styles.overview}>
      <Headline phrases={summary} today={outlook.today} />
      <View style={layout.centredWrap}>
        <SpeakButton forecast={outlook.forecast} subject={place.id} passages={passages} />
        <ShareButton place={place} write={(sender) => weekMessage(sender, week)} />
      </View>
      {workPlan.map(({ kind, phrases }) => (
        <Sentence
          key={kind}
          label={aloud.sentences(phrases)}
          style={[layout.row, layout.gutters, styles.note]}
        >
          <ReadingMark topic={kind} />
          <Picture of={kind} />
          <Text style={layout.shrink}>{lineOf(words, phrases)}</Text>
        </Sentence>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 4, paddingTop: 12, paddingBottom: 4 },
  note: { paddingBottom: 8 },
});
