import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { type Place, placeName } from "@/stores/place";

import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Tinted } from "../ui/look";
import { Text } from "../ui/Text";
import { Touch } from "../ui/Touch";
import { useWords } from "../ui/useWords";
import { PlaceSheet } from "./PlaceSheet";
import { iconOf } from "./typeIcons";

/** The place's name in a header, which opens the list of places. */
export function PlaceSwitcher({ place }: { place: Place }): ReactNode {
  const { t } = useWords(null).words;
  const [isOpen, setOpen] = useState(false);
  // The sheet stays open behind Add and Edit Place, so that Save returns to it.
  const isFocused = useIsFocused();
  const name = placeName(t, place);

  return (
    <>
      <Touch
        testID={isFocused ? "place-switcher" : undefined}
        label={t("places.switch", { name })}
        onPress={() => setOpen(true)}
        style={styles.name}
      >
        <Icon name={iconOf(place)} size={22} />
        <Text size="header" centred style={layout.shrink}>
          {name}
        </Text>
        <Icon name="expand-more" />
      </Touch>
      {isOpen && isFocused && (
        <Tinted>
          <PlaceSheet activeId={place.id} onClose={() => setOpen(false)} />
        </Tinted>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: "row", alignItems: "center", gap: 6 },
});
