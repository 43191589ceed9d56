import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useApp, useForecastEntry } from "@/stores/hooks";

import { MainButton } from "../ui/buttons";
import { EmptyState } from "../ui/EmptyState";

/** Shown when a place has no forecast that reaches today. */
export function NoForecast({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const { forecasts } = useApp();
  const { forecast, isRefreshing, failure } = useForecastEntry(placeId);

  // The cache was cleared or has just run out. After a failure, only the user tries again.
  useFocusEffect(
    useCallback(() => {
      if (!forecasts.getState()[placeId]?.failure) void forecasts.refreshIfStale(placeId);
    }, [forecasts, placeId]),
  );

  if (isRefreshing || !(failure ?? forecast))
    return <EmptyState icon="cloud-queue" title={t("forecast.loading")} />;

  const cause = failure === "service" ? `\n${t("age.serviceDown")}` : "";
  // A forecast that has just arrived misses today only if the phone has the wrong date.
  const hint = failure ? t("forecast.noneHint") + cause : t("forecast.checkDate");
  return (
    <EmptyState icon="cloud-off" title={t("forecast.none")} hint={hint}>
      <MainButton label={t("action.retry")} onPress={() => forecasts.refresh(placeId)} />
    </EmptyState>
  );
}
