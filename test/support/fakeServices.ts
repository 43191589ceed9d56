import { buildReply, type Weather } from "@/dev/weather/buildReply";
import { isSearch, townAsked } from "@/dev/weather/sampleReply";
import { searchReply } from "@/dev/weather/towns";
import type { Moment, Services } from "@/services/services";

import { PHONE } from "./records";
import { at, LISBON } from "./weather";

/** Services in memory. Change `world` to change what they answer. */
export function fakeServices(stored: Record<string, string> = {}) {
  const listeners = new Set<(moment: Moment) => void>();
  const world = {
    stored: { ...stored },
    now: at(6),
    weather: {} as Weather,
    position: { latitude: LISBON.latitude, longitude: LISBON.longitude },
    announce: (moment: Moment) => listeners.forEach((listener) => listener(moment)),
  };
  const services = {
    now: () => world.now,
    fetch: jest.fn(async (address: string, _init: { signal: AbortSignal }) => {
      const url = new URL(address);
      const body = isSearch(url)
        ? searchReply(url.searchParams.get("name")!)
        : buildReply(world.weather, world.now, townAsked(url).timezone);
      return { ok: true, json: async () => body } as Response;
    }),
    storage: {
      get: jest.fn(async (key: string) => world.stored[key] ?? null),
      set: jest.fn(async (key: string, text: string) => void (world.stored[key] = text)),
      remove: jest.fn(async (key: string) => void delete world.stored[key]),
      keys: async () => Object.keys(world.stored),
    },
    watchMoments(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    watchConnection: () => () => {},
    locator: {
      ask: jest.fn(async () => world.position),
      peek: jest.fn(async () => world.position),
      openSettings: jest.fn(),
    },
    readAloud: jest.fn(async () => "done" as const),
    share: jest.fn(async () => "offered" as const),
    redrawWidget: jest.fn(),
    preferences: jest.fn(() => PHONE),
    opensAtHome: () => true,
    openLink: jest.fn(),
    tick: jest.fn(),
  } satisfies Services;
  return { services, world };
}
