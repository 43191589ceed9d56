import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { HourMark, Level } from "@/advice/advice";
import { lastOf, type NonEmpty } from "@/advice/lists";
import { capitalised, type Words } from "@/language/words";

import { usePalette } from "../ui/look";
import { Sentence } from "../ui/Sentence";
import { Caption } from "../ui/Text";
import { useWords } from "../ui/useWords";
import { LevelLine } from "./LevelLine";

/** The better the hour, the taller its block, so that colour is not the only sign. */
const HEIGHTS: Record<Level, number> = { good: 18, caution: 10, poor: 4, unknown: 1 };

type Stretch = Omit<HourMark, "hour"> & { start: number; end: number };

/** A block for each hour, and under them why each stretch passes or fails. */
export function HourBar({ marks }: { marks: NonEmpty<HourMark> }): ReactNode {
  const palette = usePalette();
  const { words, aloud } = useWords(null);
  const stretches = stretchesOf(marks);
  const explain = ({ t, span }: Words, stretch: Stretch): string =>
    t("grammar.labelled", { label: capitalised(span(stretch)), text: t(`why.${stretch.why}`) });

  return (
    <Sentence
      label={aloud.sentences(stretches.map((each) => explain(aloud, each)))}
      style={styles.figure}
    >
      <View style={styles.blocks}>
        {marks.map(({ level }, index) => (
          <View
            key={index}
            style={{ flex: 1, height: HEIGHTS[level], backgroundColor: palette[level] }}
          />
        ))}
      </View>
      <View style={styles.scale}>
        <Caption size="small">{words.time(marks[0].hour * 60)}</Caption>
        <Caption size="small">{words.time((lastOf(marks).hour + 1) * 60)}</Caption>
      </View>
      {stretches.map((stretch, index) => (
        <LevelLine key={index} level={stretch.level} text={explain(words, stretch)} />
      ))}
    </Sentence>
  );
}

function stretchesOf(marks: HourMark[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (const { hour, level, why } of marks) {
    const last = stretches.at(-1);
    const end = (hour + 1) * 60;
    if (last?.why === why && last.level === level) last.end = end;
    else stretches.push({ level, why, start: hour * 60, end });
  }
  return stretches;
}

const styles = StyleSheet.create({
  figure: { gap: 4 },
  blocks: { flexDirection: "row", alignItems: "center", gap: 2, height: HEIGHTS.good },
  scale: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginBottom: 4,
  },
});
