import { FlashList } from "@shopify/flash-list";
import { memo, type ReactNode, useMemo } from "react";

import { weekAhead } from "@/advice/weekAhead";
import { useMode, useOutlook } from "@/stores/hooks";
import type { Place } from "@/stores/place";

import { PlaceSwitcher } from "../places/PlaceSwitcher";
import { Screen } from "../ui/Screen";
import { AgeBanner } from "../weather/AgeBanner";
import { Credit } from "../weather/Credit";
import { NoForecast } from "../weather/NoForecast";
import { WeekOverview } from "./WeekOverview";
import { WeekRow } from "./WeekRow";

export const WeekScreen = memo(function WeekScreen({ place }: { place: Place }): ReactNode {
  const outlook = useOutlook(place.id);
  const mode = useMode(place);
  const week = useMemo(
    () => outlook && weekAhead(outlook, mode, place.crops),
    [outlook, mode, place.crops],
  );

  return (
    <Screen title={<PlaceSwitcher place={place} />}>
      {outlook && week ? (
        <FlashList
          data={week.days}
          renderItem={({ item }) => <WeekRow ahead={item} today={outlook.today} />}
          drawDistance={2000}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <>
              <AgeBanner placeId={place.id} />
              <WeekOverview place={place} outlook={outlook} week={week} />
            </>
          }
          ListFooterComponent={Credit}
        />
      ) : (
        <NoForecast placeId={place.id} />
      )}
    </Screen>
  );
});
