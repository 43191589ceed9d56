import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Advice } from "@/advice/advice";
import { cardsFor } from "@/advice/cards";
import { dayMessage } from "@/language/messages";
import { cardInFull, highAndLow, verdictPhrases } from "@/language/passages";
import { placeName } from "@/stores/place";
import type { Passage } from "@/stores/voiceStore";

import { layout } from "../ui/layout";
import { BAR_HEIGHT } from "../ui/theme";
import { useWords } from "../ui/useWords";
import { ShareButton } from "../weather/ShareButton";
import { SpeakButton } from "../weather/SpeakButton";
import type { Briefing } from "./useBriefing";

export function DayActions({ briefing }: { briefing: Briefing }): ReactNode {
  const { place, outlook, date, mode, verdict } = briefing;
  const { aloud } = useWords(outlook.today);
  const day = outlook.day(date);
  const cards = (): Advice[] => cardsFor(outlook, date, mode, place.crops);

  function passages(): Passage[] {
    const heading = `${placeName(aloud.t, place)}, ${aloud.day(date)}`;
    return [
      {
        topic: "headline",
        text: aloud.sentences([heading, ...verdictPhrases(verdict), highAndLow(day)]),
      },
      ...cards().map((card) => ({ topic: card.kind, text: cardInFull(aloud, card, date) })),
    ];
  }

  return (
    <View style={[layout.centredWrap, styles.actions]}>
      <SpeakButton
        testID="speak"
        forecast={outlook.forecast}
        subject={place.id + date}
        passages={passages}
      />
      <ShareButton
        testID="share"
        place={place}
        write={(sender) => dayMessage(sender, day, verdict, cards())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { minHeight: BAR_HEIGHT, alignContent: "center" },
});
