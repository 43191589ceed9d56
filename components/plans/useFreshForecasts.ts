import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useApp } from "@/stores/hooks";

/** One place after another: many people can share one address, and Open-Meteo limits each. */
export function useFreshForecasts(placeIds: string[]): void {
  const { forecasts } = useApp();
  const wanted = JSON.stringify([...new Set(placeIds)]);

  useFocusEffect(
    useCallback(() => {
      let isShown = true;
      void (async () => {
        for (const id of JSON.parse(wanted) as string[])
          if (isShown) await forecasts.refreshIfStale(id);
      })();
      return () => {
        isShown = false;
      };
    }, [forecasts, wanted]),
  );
}
