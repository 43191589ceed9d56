import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Position } from "@/forecast/forecast";

import { Announced } from "../ui/Announced";
import { LinkButton } from "../ui/buttons";
import { Caption, Text } from "../ui/Text";
import { Touch } from "../ui/Touch";
import type { Search } from "./useTownSearch";

/** Somewhere that the user has picked, before it is a saved place. */
export type Spot = Position & { timezone: string; name?: string; isFromPhone?: boolean };

export function positionText({ latitude, longitude }: Position): string {
  return `${latitude.toFixed(3)}, ${longitude.toFixed(3)}`;
}

export function SearchOutcome({
  search,
  onPick,
}: {
  search: Search;
  onPick: (spot: Spot) => void;
}): ReactNode {
  const { t } = useTranslation();
  switch (search.state) {
    case "searching":
      return (
        <Announced role="status" tone="muted">
          {t("search.searching")}
        </Announced>
      );
    case "offline":
      return (
        <View>
          <Announced size="answer">{t("search.offline")}</Announced>
          <LinkButton size="body" label={t("action.retry")} onPress={search.retry} />
        </View>
      );
    case "coordinates":
      return (
        <Result
          title={t("search.useCoordinates")}
          detail={positionText(search.position)}
          onPress={() => onPick({ ...search.position, timezone: "" })}
        />
      );
    case "found":
      if (search.towns.length === 0) {
        return (
          <View style={styles.result}>
            <Announced size="answer">{t("search.noMatches")}</Announced>
            <Caption>{t("search.noMatchesHint")}</Caption>
          </View>
        );
      }
      return (
        <View>
          {search.towns.map(({ admin1, country, ...town }, index) => (
            <Result
              key={index}
              title={town.name}
              detail={[admin1, country].filter(Boolean).join(", ")}
              onPress={() => onPick(town)}
            />
          ))}
          <Caption size="small" style={styles.result}>
            {t("search.credit")}
          </Caption>
        </View>
      );
    default:
      return null;
  }
}

function Result({
  title,
  detail,
  onPress,
}: {
  title: string;
  detail: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Touch
      testID="search-result"
      label={detail ? `${title}, ${detail}` : title}
      onPress={onPress}
      style={styles.result}
    >
      <Text size="choice">{title}</Text>
      {detail !== "" && <Caption>{detail}</Caption>}
    </Touch>
  );
}

const styles = StyleSheet.create({
  result: { paddingVertical: 8, gap: 2 },
});
