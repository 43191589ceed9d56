import { AppState } from "react-native";

import { MINUTE_MS } from "@/forecast/calendar";

import type { Moment, Unsubscribe } from "./services";

export function watchMoments(listener: (moment: Moment) => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function awaitNextMinute(): void {
    clearTimeout(timer);
    timer = setTimeout(onMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  function onMinute(): void {
    awaitNextMinute();
    listener("minute");
  }

  awaitNextMinute();
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") {
      awaitNextMinute();
      listener("resume");
    } else if (state === "background") {
      clearTimeout(timer);
      listener("leave");
    }
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
