import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { isWarning } from "@/advice/advice";
import type { Slot } from "@/advice/plans/planFit";
import { planMessage } from "@/language/messages";
import { fitInFull, fitName, staleNote } from "@/language/passages";
import { useStatus } from "@/stores/hooks";
import { type Place, placeName } from "@/stores/place";

import { AdviceRow, TEXT_INDENT } from "../advice/AdviceRow";
import { useAnnouncement } from "../ui/Announced";
import { layout } from "../ui/layout";
import { Sentence } from "../ui/Sentence";
import { Caption } from "../ui/Text";
import { useWords } from "../ui/useWords";
import { ShareButton } from "../weather/ShareButton";
import { SpeakButton } from "../weather/SpeakButton";
import { BetterTimes } from "./BetterTimes";
import { useRating } from "./useRating";

type Props = { title: string; slot: Slot; place: Place; move: (to: Slot) => Promise<void> };

/** The weather fit of the plan as it stands in the form. */
export function LiveFit({ title, slot, place, move }: Props): ReactNode {
  const now = useStatus((status) => status.now);
  const { fit, forecast, today } = useRating(slot, place);
  const { words, aloud } = useWords(today);
  const whenAndWhere = `${placeName(aloud.t, place)}, ${aloud.day(slot.date)}, ${aloud.span(slot)}`;
  const spokenFit = aloud.t("grammar.labelled", {
    label: aloud.t("plans.fit"),
    text: fitInFull(aloud, fit),
  });
  useAnnouncement(spokenFit);

  return (
    <View>
      <Sentence
        testID="plan-fit"
        aria-live="polite"
        label={aloud.sentences([spokenFit, staleNote(aloud, forecast, now)])}
      >
        <AdviceRow
          picture={slot.kind}
          label={words.t("plans.fit")}
          answer={fitName(words, fit)}
          level={fit?.level}
        >
          {fit && (
            <Caption>{words.sentences([...fit.tips, staleNote(words, forecast, now)])}</Caption>
          )}
        </AdviceRow>
      </Sentence>
      {fit && isWarning(fit.level) && <BetterTimes slot={slot} place={place} onPick={move} />}
      {fit && (
        <View style={[layout.wrap, styles.actions]}>
          <SpeakButton
            forecast={forecast}
            subject={spokenFit}
            passages={() => [{ text: aloud.sentences([title, whenAndWhere, spokenFit]) }]}
          />
          <ShareButton place={place} write={(sender) => planMessage(sender, title, slot, fit)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingLeft: TEXT_INDENT },
});
