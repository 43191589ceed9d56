import type { Unsubscribe } from "./services";

/** In Chromium netinfo listens for a change of network type, and can miss going offline. */
export function watchConnection(listener: (isConnected: boolean) => void): Unsubscribe {
  const watch = new AbortController();
  const report = (): void => listener(navigator.onLine);
  addEventListener("online", report, { signal: watch.signal });
  addEventListener("offline", report, { signal: watch.signal });
  report();
  return () => watch.abort();
}
