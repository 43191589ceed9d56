import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Phrase } from "@/advice/advice";
import type { NonEmpty } from "@/advice/lists";
import type { IsoDate } from "@/forecast/calendar";
import { lineOf } from "@/language/passages";

import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { PHONE_WIDTH } from "../ui/theme";
import { useWords } from "../ui/useWords";
import { ReadingMark } from "./ReadingMark";

/** Past two lines at full size, a headline would push the advice off a small screen. */
const LETTER_WIDTH = 18;

type Props = { phrases: NonEmpty<Phrase>; today: IsoDate; testID?: string };

/** The first phrase in large type, and any others under it. */
export function Headline({ phrases, today, testID }: Props): ReactNode {
  const { words, aloud } = useWords(today);
  const [first, ...notes] = phrases;
  const text = words.say(first);
  const isLong =
    text.length * LETTER_WIDTH > 2 * Math.min(useWindowDimensions().width, PHONE_WIDTH);
  return (
    <View
      testID={testID}
      accessible
      role="heading"
      aria-label={aloud.sentences(phrases)}
      style={[layout.gutters, styles.lines]}
    >
      <ReadingMark topic="headline" />
      <Text size={isLong ? "choice" : "verdict"} centred>
        {text}
      </Text>
      {notes.length > 0 && (
        <Text size="header" centred>
          {lineOf(words, notes)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 4 },
});
