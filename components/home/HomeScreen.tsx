import { memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { verdictFor } from "@/advice/verdict/verdict";
import { addDays } from "@/forecast/calendar";
import { useApp, useForecastEntry, useMode, useOutlook } from "@/stores/hooks";
import type { Place } from "@/stores/place";

import { PlaceSwitcher } from "../places/PlaceSwitcher";
import { IconButton } from "../ui/buttons";
import { Screen } from "../ui/Screen";
import { NoForecast } from "../weather/NoForecast";
import { HomeForecast } from "./HomeForecast";

export const HomeScreen = memo(function HomeScreen({ place }: { place: Place }): ReactNode {
  const outlook = useOutlook(place.id);
  const mode = useMode(place);
  // A date and not a tab, so that "tomorrow" left open overnight is "today" in the morning.
  const [chosen, choose] = useState("");
  const page = outlook && chosen > outlook.today ? 1 : 0;
  const verdict = outlook && verdictFor(outlook, addDays(outlook.today, page), mode);

  return (
    <Screen
      title={<PlaceSwitcher place={place} />}
      action={<RefreshButton placeId={place.id} />}
      condition={verdict?.condition}
    >
      {outlook ? (
        <HomeForecast
          place={place}
          outlook={outlook}
          page={page}
          onPage={(next) => choose(next === 0 ? "" : addDays(outlook.today, next))}
        />
      ) : (
        <NoForecast placeId={place.id} />
      )}
    </Screen>
  );
});

function RefreshButton({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const { forecasts } = useApp();
  const { isRefreshing } = useForecastEntry(placeId);
  return (
    <IconButton
      testID="refresh"
      icon={isRefreshing ? "hourglass-top" : "refresh"}
      label={t("action.refresh")}
      aria-busy={isRefreshing}
      onPress={() => forecasts.refresh(placeId)}
    />
  );
}
