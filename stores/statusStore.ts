import { createStore, type StoreApi } from "zustand/vanilla";

import type { PhonePreferences, Services } from "@/services/services";

export type Status = { now: number; isConnected: boolean; phone: PhonePreferences };
export type StatusStore = StoreApi<Status> & { readClock: () => void };

export function createStatusStore(services: Services): StatusStore {
  const store = createStore<Status>(() => ({
    now: services.now(),
    isConnected: true,
    phone: services.preferences(),
  }));
  return { ...store, readClock: () => store.setState({ now: services.now() }) };
}
