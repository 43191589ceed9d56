import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

import { isStale } from "@/forecast/age";
import type { Outlook } from "@/forecast/outlook";
import { useActivePlace, useOutlook, useStatus } from "@/stores/hooks";
import { type Place, placeName } from "@/stores/place";

import { DayHeadline } from "../day/DayHeadline";
import { useBriefing } from "../day/useBriefing";
import { Text } from "../ui/Text";
import { BAR_HEIGHT, CONDITION_COLOURS, statusBarOn, TOUCH_SIZE } from "../ui/theme";
import { useWords } from "../ui/useWords";
import { AgeBanner } from "../weather/AgeBanner";
import { Gradient } from "../weather/Gradient";

/** The top of Home without its controls, to read while the router loads. */
export function FirstGlance(): ReactNode {
  const isRunning = useStatus((status) => status.isRunning);
  const place = useActivePlace();
  const outlook = useOutlook(place?.id ?? "");
  return !isRunning && place && outlook && <Today place={place} outlook={outlook} />;
}

function Today({ place, outlook }: { place: Place; outlook: Outlook }): ReactNode {
  const { t } = useWords(outlook.today).words;
  const briefing = useBriefing(place, outlook, outlook.today);
  const needsBanner = useStatus(({ now }) => isStale(outlook.forecast, now));
  const { condition } = briefing.verdict;
  const colours = CONDITION_COLOURS[condition];

  return (
    <View style={StyleSheet.absoluteFill}>
      <StatusBar style={statusBarOn(colours)} />
      <View style={{ backgroundColor: colours.page, paddingTop: initialWindowMetrics?.insets.top }}>
        <View style={styles.header}>
          <Text size="header" centred style={{ color: colours.ink }}>
            {placeName(t, place)}
          </Text>
        </View>
      </View>
      {needsBanner && <AgeBanner placeId={place.id} />}
      <Gradient condition={condition} style={styles.hero}>
        <DayHeadline briefing={briefing} />
      </Gradient>
    </View>
  );
}

// The gaps are those of the missing controls, so that nothing moves when they arrive.
const styles = StyleSheet.create({
  header: { minHeight: BAR_HEIGHT, justifyContent: "center" },
  hero: { paddingTop: TOUCH_SIZE, paddingBottom: BAR_HEIGHT },
});
