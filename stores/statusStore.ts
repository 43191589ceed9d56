import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/services";

export type Status = {
  now: number;
  isConnected: boolean;
  /** The screens are up. */
  isRunning: boolean;
  widgetTaps: number;
};
export type StatusStore = StoreApi<Status> & { readClock: () => void };

export function createStatusStore(services: Services): StatusStore {
  const store = createStore<Status>(() => ({
    now: services.now(),
    isConnected: true,
    isRunning: false,
    widgetTaps: 0,
  }));
  return { ...store, readClock: () => store.setState({ now: services.now() }) };
}
