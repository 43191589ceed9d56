import NetInfo from "@react-native-community/netinfo";

import type { Unsubscribe } from "./services";

export function watchConnection(listener: (isConnected: boolean) => void): Unsubscribe {
  // Left on, the library's reachability probe calls a Google host every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Null means that the phone does not know yet, which is no reason for an offline banner.
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
