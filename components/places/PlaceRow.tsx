import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { phrase } from "@/advice/advice";
import { verdictFor } from "@/advice/verdict/verdict";
import { lineOf, staleNote, verdictPhrases } from "@/language/passages";
import { useMode, useOutlook, useStatus } from "@/stores/hooks";
import { type Place, placeName } from "@/stores/place";

import { IconButton } from "../ui/buttons";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Caption, Text } from "../ui/Text";
import { GUTTER } from "../ui/theme";
import { Touch } from "../ui/Touch";
import { Underline } from "../ui/Underline";
import { useWords } from "../ui/useWords";
import { iconOf } from "./typeIcons";

export const ROW_HEIGHT = 72;

type Props = { place: Place; isActive: boolean; onChoose: (id: string) => void };

export function PlaceRow({ place, isActive, onChoose }: Props): ReactNode {
  const outlook = useOutlook(place.id);
  const mode = useMode(place);
  const now = useStatus((status) => status.now);
  const { words, aloud } = useWords(outlook?.today ?? null);

  const name = placeName(words.t, place);
  const verdict = outlook
    ? verdictPhrases(verdictFor(outlook, outlook.today, mode))
    : [phrase("forecast.none")];
  const age = staleNote(words, outlook?.forecast, now);
  const spoken = [
    name,
    isActive ? aloud.t("settings.activePlace") : undefined,
    ...verdict,
    staleNote(aloud, outlook?.forecast, now),
  ];

  return (
    <View style={styles.row}>
      <Touch
        testID="place-row"
        label={aloud.sentences(spoken)}
        onPress={() => onChoose(place.id)}
        style={styles.choice}
      >
        <Icon name={iconOf(place)} />
        <View style={layout.fill}>
          <Underline shown={isActive}>
            <Text size="choice">{name}</Text>
          </Underline>
          <Caption>{lineOf(words, verdict)}</Caption>
          {age && <Caption size="small">{age}</Caption>}
        </View>
      </Touch>
      <IconButton
        testID="edit-place"
        icon="edit"
        label={words.t("places.editNamed", { name })}
        onPress={() => router.navigate(`/places/${place.id}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: 12 },
  choice: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 18,
    minHeight: ROW_HEIGHT,
    paddingLeft: GUTTER.weather,
    paddingVertical: 8,
  },
});
