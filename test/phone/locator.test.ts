import * as Location from "expo-location";

import { locator } from "@/services/locator";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3, High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const HERE = { latitude: 1, longitude: 2 };
const EARLIER = { latitude: 3, longitude: 4 };
const APPROXIMATE = { status: "granted", granted: true, android: { accuracy: "coarse" } };
const never = new Promise(() => {});

async function answerWithin(ms, call) {
  const settled = jest.fn();
  call().then(settled);
  await jest.advanceTimersByTimeAsync(ms);
  return settled.mock.calls[0][0];
}

beforeEach(() => {
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue(APPROXIMATE);
  Location.getForegroundPermissionsAsync.mockResolvedValue(APPROXIMATE);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...HERE, altitude: 9 } });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

test.each([
  ["approximate permission", {}, HERE],
  ["a refusal", { requestForegroundPermissionsAsync: { status: "denied" } }, "denied"],
  ["location turned off", { hasServicesEnabledAsync: false }, "off"],
  ["a service that never answers", { hasServicesEnabledAsync: never }, "failed"],
  ["no fix", { getCurrentPositionAsync: never }, "failed"],
  [
    "no fix but a recent one",
    { getCurrentPositionAsync: never, getLastKnownPositionAsync: { coords: EARLIER } },
    EARLIER,
  ],
])("asking with %s settles within 15 s", async (_, answers, expected) => {
  for (const [name, answer] of Object.entries(answers))
    jest.requireMock("expo-location")[name].mockResolvedValue(answer);
  expect(await answerWithin(14_000, locator.ask)).toEqual(expected);
});

test("a minute spent reading the prompt does not count against the fix", async () => {
  Location.requestForegroundPermissionsAsync.mockReturnValue(
    new Promise((allow) => setTimeout(allow, 60_000, APPROXIMATE)),
  );
  expect(await answerWithin(60_001, locator.ask)).toEqual(HERE);
});

test("a phone without Play services fails at once", async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error("SERVICE_INVALID"));
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error("SERVICE_INVALID"));
  expect(await answerWithin(1, locator.ask)).toBe("failed");
});

test("peeking never prompts, and gives up quickly", async () => {
  expect(await answerWithin(1, locator.peek)).toEqual(HERE);
  Location.getCurrentPositionAsync.mockResolvedValue(never);
  expect(await answerWithin(4000, locator.peek)).toBeNull();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await answerWithin(1, locator.peek)).toBeNull();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
