import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { isStale } from "@/forecast/age";
import { ageNote } from "@/language/passages";
import type { Words } from "@/language/words";
import { useApp, useForecastEntry, useStatus } from "@/stores/hooks";

import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Tinted } from "../ui/look";
import { Text } from "../ui/Text";
import { PALETTES } from "../ui/theme";
import { Touch } from "../ui/Touch";
import { useWords } from "../ui/useWords";

const ICONS = { updating: "sync", offline: "cloud-off", stale: "history" } as const;

/** Says how old the forecast is whenever it cannot pass for current. A tap refreshes it. */
export function AgeBanner({ placeId }: { placeId: string }): ReactNode {
  const { forecasts } = useApp();
  const { forecast, isRefreshing, failure } = useForecastEntry(placeId);
  const { now, isConnected } = useStatus((status) => status);
  const { words, aloud } = useWords(null);

  const isCutOff = !isConnected || failure !== null;
  if (!forecast || !(isCutOff || isStale(forecast, now))) return null;

  const state = isRefreshing && isConnected ? "updating" : isCutOff ? "offline" : "stale";
  const blamesService = state === "offline" && isConnected && failure === "service";
  const textIn = (wording: Words): string => {
    const age = ageNote(wording, forecast, now, state);
    return blamesService ? wording.sentences([age, wording.t("age.serviceDown")]) : age;
  };

  return (
    <Tinted palette={PALETTES.dark}>
      <Touch
        testID="banner"
        label={aloud.sentences([textIn(aloud), aloud.t("action.refresh")])}
        onPress={() => forecasts.refresh(placeId)}
        style={styles.banner}
      >
        <Icon name={ICONS[state]} size={20} />
        <Text size="label" style={layout.shrink}>
          {textIn(words)}
        </Text>
        {isConnected && !isRefreshing && <Icon name="refresh" size={20} />}
      </Touch>
    </Tinted>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 6,
    backgroundColor: PALETTES.dark.page,
    borderColor: PALETTES.dark.line,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
});
