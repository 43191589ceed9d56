import * as Speech from "expo-speech";

import { readAloud } from "@/services/speech";

import { savedAs } from "../support/records";
import { forecastOf } from "../support/weather";
import { launch, press } from "./launch";

jest.mock("expo-speech", () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const voice = (language, identifier = `${language}-local`) => ({ language, identifier });
const never = () => new Promise(() => {});

async function read(language = "pt", signal = new AbortController().signal) {
  const outcome = readAloud({
    parts: ["One", "Two"],
    language,
    rate: 0.75,
    onPart: () => {},
    signal,
  });
  await jest.advanceTimersByTimeAsync(11_000);
  return outcome;
}

beforeEach(() => {
  jest.useFakeTimers();
  Speech.getAvailableVoicesAsync
    .mockReset()
    .mockResolvedValue([
      voice("es-ES"),
      voice("pt-PT"),
      voice("pt-BR", "com.apple.eloquence.pt-BR.Flo"),
      voice("pt-BR", "pt-br-network"),
      voice("pt-BR"),
      voice("in-ID"),
    ]);
  Speech.stop.mockReset().mockResolvedValue();
  Speech.speak.mockReset().mockImplementation((_, { onStart, onDone }) => {
    onStart();
    setTimeout(onDone, 50);
  });
});

test("acceptance 11: Speak reads the verdict in Spanish", async () => {
  await launch(savedAs({ settings: { language: "es" }, forecasts: [forecastOf()] }), {
    replaced: () => ({ readAloud }),
  });
  await press("Escuchar");
  expect(Speech.speak.mock.calls[0]).toMatchObject([
    expect.stringContaining("Buen día para"),
    { language: "es", voice: "es-ES-local" },
  ]);
  expect(Speech.speak).toHaveBeenCalledTimes(5);
});

test("it stops what is queued, then speaks with the bare code and a voice that works offline", async () => {
  expect(await read()).toBe("done");
  expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
    Speech.speak.mock.invocationCallOrder[0],
  );
  expect(Speech.speak.mock.calls).toMatchObject([
    ["One", { language: "pt", voice: "pt-BR-local", rate: 0.75 }],
    ["Two", {}],
  ]);
});

test("it finds Indonesian under its old code", async () => expect(await read("id")).toBe("done"));

test("it says nothing in the wrong language", async () => {
  expect(await read("sw")).toBe("noVoice");
  expect(Speech.speak).not.toHaveBeenCalled();
});

test.each([
  ["is empty", async () => []],
  ["throws", () => Promise.reject(new Error("Not ready"))],
  ["hangs", never],
])("a voice list that %s at first gives no false message", async (_, answer) => {
  Speech.getAvailableVoicesAsync.mockImplementationOnce(answer).mockImplementationOnce(answer);
  expect(await read()).toBe("done");
});

test("a voice list that never comes ends the reading, and is asked for again next time", async () => {
  Speech.getAvailableVoicesAsync.mockImplementation(never);
  expect(await read()).toBe("failed");
  Speech.getAvailableVoicesAsync.mockResolvedValue([voice("pt-BR")]);
  expect(await read()).toBe("done");
});

test("a phone with no voices at all has none for the language", async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([]);
  expect(await read()).toBe("noVoice");
});

test("an engine that never calls back is a failure, not a stuck button", async () => {
  Speech.speak.mockImplementation(() => {});
  expect(await read()).toBe("failed");
});

test("stopping silences the rest", async () => {
  const reading = new AbortController();
  setTimeout(() => reading.abort(), 20);
  await read("pt", reading.signal);
  expect(Speech.speak).toHaveBeenCalledTimes(1);
  expect(Speech.stop).toHaveBeenCalledTimes(2);
});
