import NetInfo from "@react-native-community/netinfo";
import { DeviceEventEmitter, NativeModules } from "react-native";

import { watchConnection } from "@/services/connection";

// The library's own JavaScript runs, over a native side that, as on iOS, cannot tell reachability.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: "cellular", isConnected: true });

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
});

test("left to itself, netinfo would call Google", async () => {
  const stop = NetInfo.addEventListener(() => {});
  await jest.advanceTimersByTimeAsync(1000);
  stop();
  expect(fetch.mock.calls[0][0]).toContain("google.com");
});

test("the connection is watched with that probe off", async () => {
  const seen = [];
  const stop = watchConnection((isConnected) => seen.push(isConnected));
  await jest.advanceTimersByTimeAsync(5 * 60_000);
  for (const isConnected of [false, null, true])
    DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type: "unknown", isConnected });
  await jest.advanceTimersByTimeAsync(5 * 60_000);
  stop();
  expect(seen.slice(-4)).toEqual([true, false, true, true]);
  expect(fetch).not.toHaveBeenCalled();
});
