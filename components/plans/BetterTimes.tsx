import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { phrase } from "@/advice/advice";
import type { Slot } from "@/advice/plans/planFit";
import { usePlaceClock } from "@/stores/hooks";
import type { Place } from "@/stores/place";

import { TEXT_INDENT } from "../advice/AdviceRow";
import { LinkButton } from "../ui/buttons";
import { Caption } from "../ui/Text";
import { useWords } from "../ui/useWords";
import { useBetterTimes } from "./useRating";

type Props = { slot: Slot; place: Place; onPick: (offer: Slot) => void };

/** Good times for a plan that needs one. */
export function BetterTimes({ slot, place, onPick }: Props): ReactNode {
  const { words, aloud } = useWords(usePlaceClock(place).date);
  const offers = useBetterTimes(slot, place);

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
            onPress={() => onPick(offer)}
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
