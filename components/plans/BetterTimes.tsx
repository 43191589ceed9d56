import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { phrase } from "@/advice/advice";
import type { Slot } from "@/advice/plans/planFit";
import { useApp } from "@/stores/hooks";

import { TEXT_INDENT } from "../advice/AdviceRow";
import { LinkButton } from "../ui/buttons";
import { Caption } from "../ui/Text";
import { useWords } from "../ui/useWords";
import type { Rating } from "./useRating";

type Props = { slot: Slot; rating: Rating; move: (to: Slot) => Promise<void> };

/** Good times for a plan that needs one. A tap moves the plan, and offers to undo that. */
export function BetterTimes({ slot, rating: { offers, today }, move }: Props): ReactNode {
  const { notices } = useApp();
  const { words, aloud } = useWords(today);
  if (!offers) return null;

  async function accept(offer: Slot): Promise<void> {
    await move(offer);
    notices.show({
      message: { text: words.say(phrase("plans.moved", { day: offer.date, span: offer })) },
      undo: () => move(slot).catch(notices.reportFailedSave),
    });
  }

  return (
    <View style={styles.offers}>
      {offers.length === 0 && (
        <Caption tone="ink" style={styles.offer}>
          {words.t("plans.noBetterTime")}
        </Caption>
      )}
      {offers.map((offer) => {
        const moveTo = phrase("plans.moveTo", { day: offer.date, span: offer });
        return (
          <LinkButton
            key={offer.date}
            testID="better-time"
            style={styles.offer}
            text={words.say(moveTo)}
            label={aloud.say(moveTo)}
            onPress={() => accept(offer).catch(notices.reportFailedSave)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  offers: { paddingLeft: TEXT_INDENT },
  offer: { paddingVertical: 8 },
});
