import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Advice } from "@/advice/advice";
import { hasAny } from "@/advice/lists";
import type { IsoDate } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";
import { cardInFull, cardLabel, lineOf } from "@/language/passages";

import { layout } from "../ui/layout";
import { usePalette } from "../ui/look";
import { Caption, Text } from "../ui/Text";
import { Touch } from "../ui/Touch";
import { useWords } from "../ui/useWords";
import { ReadingMark } from "../weather/ReadingMark";
import { SpeakButton } from "../weather/SpeakButton";
import { AdviceRow, TEXT_INDENT } from "./AdviceRow";
import { HourBar } from "./HourBar";

type Props = {
  card: Advice;
  outlook: Outlook;
  shown: IsoDate;
  /** A link under the card's text. */
  link?: (isOpen: boolean) => ReactNode;
};

export function AdviceCard({ card, outlook, shown, link }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const { words, aloud } = useWords(outlook.today);
  const { kind, level, answer, caveats = [], reasons, tips = [], bar } = card;
  const spoken = cardInFull(aloud, card, shown);

  return (
    <View testID={`advice-${kind}`} style={layout.gutters}>
      <ReadingMark topic={kind} />
      <Touch
        label={aloud.sentences([spoken, aloud.t(`level.${level}`)])}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.face}
      >
        <AdviceRow
          picture={kind}
          label={cardLabel(words, card, shown)}
          answer={words.say(answer)}
          level={level}
        >
          {caveats.map((caveat, index) => (
            <Text key={index}>{words.say(caveat)}</Text>
          ))}
          <Caption>{lineOf(words, reasons)}</Caption>
        </AdviceRow>
      </Touch>
      <View style={[styles.below, { borderColor: usePalette().line }]}>
        {isOpen && (
          <View style={styles.details}>
            {hasAny(bar) && <HourBar marks={bar} />}
            {hasAny(tips) && <Text size="label">{words.sentences(tips)}</Text>}
            <SpeakButton
              forecast={outlook.forecast}
              subject={spoken}
              passages={() => [{ topic: kind, text: aloud.sentences([spoken, ...tips]) }]}
            />
          </View>
        )}
        {link?.(isOpen)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { paddingVertical: 12 },
  below: { paddingLeft: TEXT_INDENT, borderBottomWidth: 1 },
  details: { gap: 10, paddingBottom: 4 },
});
