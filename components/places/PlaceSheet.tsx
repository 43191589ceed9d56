import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useApp, usePlaces } from "@/stores/hooks";
import { MAX_PLACES } from "@/stores/place";
import { switchPlace } from "@/stores/placeActions";

import { LabelledButton } from "../ui/buttons";
import { layout } from "../ui/layout";
import { Sheet } from "../ui/Sheet";
import { Caption } from "../ui/Text";
import { PlaceRow, ROW_HEIGHT } from "./PlaceRow";

export function PlaceSheet({
  activeId,
  onClose,
}: {
  activeId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const places = usePlaces();
  // FlashList fills its parent, so the parent takes the list's height, up to the sheet's limit.
  const [height, setHeight] = useState(0);

  function choose(id: string): void {
    onClose();
    switchPlace(app, id);
  }

  return (
    <Sheet label={t("places.title")} onClose={onClose}>
      <View style={[layout.shrink, { height: Math.max(height, places.length * ROW_HEIGHT) }]}>
        <FlashList
          data={places}
          keyExtractor={(place) => place.id}
          renderItem={({ item }) => (
            <PlaceRow place={item} isActive={item.id === activeId} onChoose={choose} />
          )}
          onContentSizeChange={(_, contentHeight) => setHeight(contentHeight)}
        />
      </View>
      {places.length < MAX_PLACES ? (
        <LabelledButton
          testID="add-place"
          icon="add"
          size="choice"
          label={t("places.add")}
          onPress={() => router.navigate("/places/new")}
          style={[layout.gutters, styles.foot]}
        />
      ) : (
        <Caption style={[layout.gutters, styles.foot]}>
          {t("places.limit", { limit: MAX_PLACES })}
        </Caption>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  foot: { gap: 18, paddingVertical: 14 },
});
