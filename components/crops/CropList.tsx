import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { type Crop, SEASONS, stageOn } from "@/advice/farm/crops";
import { usePlaceClock } from "@/stores/hooks";
import { MAX_CROPS, type Place } from "@/stores/place";

import { Picture } from "../advice/Picture";
import { MainButton } from "../ui/buttons";
import { layout } from "../ui/layout";
import { Column, goBack, Screen } from "../ui/Screen";
import { Caption, Text } from "../ui/Text";
import { Touch } from "../ui/Touch";
import { useWords } from "../ui/useWords";

export function CropList({ place }: { place: Place }): ReactNode {
  const today = usePlaceClock(place).date;
  const { t, number } = useWords(today).words;
  const open = (slot: number): void => router.navigate(`/places/${place.id}/crops/${slot}`);

  function details(crop: Crop): string[] {
    const stage = stageOn(crop, today);
    const label = t(`crops.units.${crop.areaUnit}`);
    return [
      ...(SEASONS[crop.kind].days ? [t(stage ? `crops.stages.${stage}` : "crops.over")] : []),
      ...(crop.area === null ? [] : [t("grammar.labelled", { label, text: number(crop.area) })]),
      t(`crops.methods.${crop.method}`),
    ];
  }

  return (
    <Screen
      title={t("crops.title")}
      onBack={goBack}
      footer={
        place.crops.length < MAX_CROPS && (
          <MainButton label={t("crops.add")} onPress={() => open(place.crops.length)} />
        )
      }
    >
      <Column>
        <Text tone="muted">{t("crops.intro")}</Text>
        {place.crops.map((crop, slot) => {
          const name = t(`crops.kinds.${crop.kind}`);
          return (
            <Touch
              key={slot}
              label={[name, ...details(crop)].join(", ")}
              onPress={() => open(slot)}
              style={layout.row}
            >
              <Picture of={stageOn(crop, today) ?? "ripening"} size={56} />
              <View style={layout.fill}>
                <Text size="choice">{name}</Text>
                <Caption>{details(crop).join("\n")}</Caption>
              </View>
            </Touch>
          );
        })}
      </Column>
    </Screen>
  );
}
