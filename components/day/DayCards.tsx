import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { cardsFor } from "@/advice/cards";

import { AdviceCard } from "../advice/AdviceCard";
import { LinkButton } from "../ui/buttons";
import type { Briefing } from "./useBriefing";

export function DayCards({
  briefing: { place, outlook, date, mode },
}: {
  briefing: Briefing;
}): ReactNode {
  const { t } = useTranslation();
  const { crops } = place;
  const cards = useMemo(() => cardsFor(outlook, date, mode, crops), [outlook, date, mode, crops]);

  const hasCrops = crops.length > 0;
  const cropLink = (
    <LinkButton
      tone="muted"
      label={t(hasCrops ? "crops.change" : "crops.addHint")}
      onPress={() => router.navigate(`/places/${place.id}/crops${hasCrops ? "" : "/0"}`)}
      style={styles.link}
    />
  );

  return cards.map((card) => (
    <AdviceCard
      key={card.kind}
      card={card}
      outlook={outlook}
      shown={date}
      link={(isOpen) =>
        card.kind === "irrigation" && (isOpen || (!hasCrops && !!card.caveats?.length)) && cropLink
      }
    />
  ));
}

const styles = StyleSheet.create({
  link: { justifyContent: "flex-start", paddingTop: 4 },
});
