import { memo, type ReactNode, useDeferredValue, useState } from "react";
import { RefreshControl, ScrollView } from "react-native";

import { addDays } from "@/forecast/calendar";
import type { Outlook } from "@/forecast/outlook";
import { useApp } from "@/stores/hooks";
import type { Place } from "@/stores/place";

import { DayActions } from "../day/DayActions";
import { DayCards } from "../day/DayCards";
import { DayHeadline } from "../day/DayHeadline";
import { type Briefing, useBriefing } from "../day/useBriefing";
import { DayPlans } from "../plans/DayPlans";
import { AgeBanner } from "../weather/AgeBanner";
import { Credit } from "../weather/Credit";
import { Gradient } from "../weather/Gradient";
import { DayTabs } from "./DayTabs";
import { HourStrip } from "./HourStrip";
import { Pager } from "./Pager";

type Props = { place: Place; outlook: Outlook; page: number; onPage: (page: number) => void };

export function HomeForecast({ place, outlook, page, onPage }: Props): ReactNode {
  const { forecasts } = useApp();
  const [isPulled, setPulled] = useState(false);
  const today = useBriefing(place, outlook, outlook.today);
  const tomorrow = useBriefing(place, outlook, addDays(outlook.today, 1));
  const shown = page === 0 ? today : tomorrow;
  // The verdict is drawn first, and the rest a moment later.
  const trailing = useDeferredValue<Briefing | null>(shown, null);

  async function pull(): Promise<void> {
    setPulled(true);
    await forecasts.refresh(place.id);
    setPulled(false);
  }

  return (
    <ScrollView refreshControl={<RefreshControl refreshing={isPulled} onRefresh={pull} />}>
      <AgeBanner placeId={place.id} />
      <Gradient condition={shown.verdict.condition}>
        <DayTabs today={outlook.today} page={page} onPage={onPage} />
        <Pager
          page={page}
          onPage={onPage}
          pages={[today, tomorrow].map(
            (briefing, index) =>
              (briefing === shown || trailing) && (
                <DayHeadline key={index} briefing={briefing} isShown={briefing === shown} />
              ),
          )}
        />
        <DayActions briefing={shown} />
      </Gradient>
      {trailing && <Particulars briefing={trailing} />}
    </ScrollView>
  );
}

const Particulars = memo(function Particulars({ briefing }: { briefing: Briefing }): ReactNode {
  const { place, outlook, date } = briefing;
  return (
    <>
      <HourStrip outlook={outlook} date={date} />
      <DayCards briefing={briefing} />
      <DayPlans place={place} date={date} />
      <Credit />
    </>
  );
});
