import { type ReactNode, useDeferredValue } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { hasAny } from "@/advice/lists";
import type { IsoDate } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";
import { capitalised } from "@/language/words";
import { type Place, placeName } from "@/stores/place";

import { DayPlans } from "../plans/DayPlans";
import { layout } from "../ui/layout";
import { goBack, Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { useWords } from "../ui/useWords";
import { AgeBanner } from "../weather/AgeBanner";
import { Credit } from "../weather/Credit";
import { Gradient } from "../weather/Gradient";
import { DayActions } from "./DayActions";
import { DayCards } from "./DayCards";
import { DayChart } from "./DayChart";
import { DayHeadline } from "./DayHeadline";
import { HourRows } from "./HourRows";
import { hoursToShow } from "./hourText";
import { type Briefing, useBriefing } from "./useBriefing";

type Props = { place: Place; outlook: Outlook; date: IsoDate };

export function DayDetail({ place, outlook, date }: Props): ReactNode {
  const { words } = useWords(outlook.today);
  const briefing = useBriefing(place, outlook, date);
  const { condition } = briefing.verdict;
  // The verdict is drawn first, and the rest a moment later.
  const trailing = useDeferredValue<Briefing | null>(briefing, null);

  return (
    <Screen title={capitalised(words.date(date))} condition={condition} onBack={goBack}>
      <ScrollView>
        <AgeBanner placeId={place.id} />
        <Gradient condition={condition}>
          <Text size="label" centred style={[layout.gutters, styles.place]}>
            {placeName(words.t, place)}
          </Text>
          <DayHeadline briefing={briefing} />
          <DayActions briefing={briefing} />
        </Gradient>
        {trailing && <Particulars briefing={trailing} />}
      </ScrollView>
    </Screen>
  );
}

function Particulars({ briefing }: { briefing: Briefing }): ReactNode {
  const { place, outlook, date } = briefing;
  const { words } = useWords(outlook.today);
  const hours = hoursToShow(outlook, outlook.day(date).hours);
  const heading = (key: "chart" | "hourByHour"): ReactNode => (
    <Text role="heading" size="answer" style={styles.heading}>
      {words.t(`forecast.${key}`)}
    </Text>
  );

  return (
    <>
      <DayCards briefing={briefing} />
      <DayPlans place={place} date={date} />
      <View style={layout.gutters}>
        {hasAny(hours) && hours.length > 1 && (
          <>
            {heading("chart")}
            <DayChart hours={hours} />
          </>
        )}
        {heading("hourByHour")}
        <HourRows outlook={outlook} hours={hours} />
      </View>
      <Credit />
    </>
  );
}

const styles = StyleSheet.create({
  place: { paddingTop: 4, paddingBottom: 12 },
  heading: { marginTop: 28, marginBottom: 4 },
});
