import { createApp } from "@/stores/app";
import { openApp } from "@/stores/lifecycle";
import { PlaceSchema } from "@/stores/place";
import { deletePlace } from "@/stores/placeActions";
import { LimitReached } from "@/stores/record";
import { decodeList, encode, KEYS } from "@/stores/storage/format";

import { fakeServices } from "../support/fakeServices";
import { aFarm, aPlace, aPlan, savedAs } from "../support/records";
import { open, settle } from "./open";
// What the first release stored. Never edit it: every later release must open it whole.
import version1 from "./version1.json";

const twoPlaces = () =>
  savedAs({
    places: [aPlace(), aFarm()],
    plans: [aPlan(), aPlan({ id: "spray", placeId: "farm" })],
  });
const sideCopies = (stored) =>
  Object.keys(stored).flatMap((key) => (key.startsWith(KEYS.unreadablePrefix) ? stored[key] : []));

test("format 1 opens whole and unchanged, with or without crops", async () => {
  const { app, world } = await open(version1);
  const data = (name) => JSON.parse(version1[`plainsky.${name}`]).data;
  expect(app.settings.getState().value).toEqual(data("settings"));
  expect(app.places.getState().value).toEqual([
    { ...data("places")[0], crops: [] },
    data("places")[1],
  ]);
  expect(app.plans.getState().value).toEqual(data("plans"));
  expect(app.forecasts.getState().b.forecast).toEqual(data("forecast.b"));
  expect(world.stored).toEqual(version1);
});

test("a list cut short anywhere keeps every record before the cut", () => {
  const places = [aPlace({ label: 'A "line"\nbreak' }), aFarm(), aPlace({ id: "third" })];
  const text = encode(places);
  for (let length = 0; length < text.length; length++) {
    const cut = text.slice(0, length);
    expect(decodeList(PlaceSchema, cut)).toEqual({
      isDamaged: true,
      value: places.filter((place) => cut.includes(JSON.stringify(place))),
    });
  }
});

test("a damaged record costs no other, and what was there is kept aside", async () => {
  const stored = twoPlaces();
  stored[KEYS.places] = stored[KEYS.places].replace("38.72", '"north"');
  const { app, world, ids } = await open(stored);
  expect([ids("places"), ids("plans")]).toEqual([["farm"], ["spray"]]);
  expect(sideCopies(world.stored)).toEqual([stored[KEYS.places], stored[KEYS.plans]]);
  expect(app.notices.getState().notice.message).toBe("trouble.damaged");
  expect((await open(world.stored)).app.notices.getState().notice).toBeNull();
});

test("a damaged crop costs neither its farm nor the other crops", async () => {
  const maize = { kind: "maize", plantedOn: "2027-03-01", area: 5, areaUnit: "m2", method: "can" };
  const stored = savedAs({ places: [aFarm({ crops: [{ ...maize, area: "10" }, maize] })] });
  const { app, world } = await open(stored);
  expect(app.places.find("farm").crops).toEqual([maize]);
  expect(sideCopies(world.stored)).toEqual([stored[KEYS.places]]);
});

test("a damaged setting costs no other", async () => {
  const { app } = await open(
    savedAs({ settings: { language: "fr", speechRate: 9, tempUnit: "F" } }),
  );
  expect(app.settings.getState().value).toMatchObject({
    language: "fr",
    speechRate: 1,
    tempUnit: "F",
  });
});

test("unreadable text is not written over until its copy is safe", async () => {
  const { services, world } = fakeServices({ [KEYS.places]: "%%%" });
  services.storage.set.mockImplementation(async (key, text) => {
    if (key.startsWith(KEYS.unreadablePrefix)) throw new Error("Full");
    world.stored[key] = text;
  });
  await expect(createApp(services).places.add(aPlace())).rejects.toThrow("Full");
  expect(world.stored[KEYS.places]).toBe("%%%");
});

test("storage that cannot be read is never taken for empty", async () => {
  const { services, world } = fakeServices(twoPlaces());
  const app = createApp(services);
  services.storage.get.mockRejectedValue(new Error("Busy"));
  await expect(openApp(app)).rejects.toThrow("Busy");
  await expect(app.places.add(aPlace({ id: "new" }))).rejects.toThrow("Busy");
  expect(world.stored).toEqual(twoPlaces());

  services.storage.get.mockImplementation(async (key) => world.stored[key] ?? null);
  await openApp(app);
  expect(app.places.getState().value).toHaveLength(2);
});

test("saves made at once all land, and a failed one changes nothing", async () => {
  const { app, services, world } = await open(savedAs());
  services.storage.set.mockRejectedValueOnce(new Error("Full"));
  const outcomes = await Promise.allSettled(
    ["a", "b", "c"].map((id) => app.plans.put(aPlan({ id }))),
  );
  expect(outcomes.map(({ status }) => status)).toEqual(["rejected", "fulfilled", "fulfilled"]);
  expect((await open(world.stored)).ids("plans")).toEqual(["b", "c"]);
});

test("being killed at any write of a deletion is harmless", async () => {
  const { app, services, world } = await open(twoPlaces());
  const moments = [];
  services.storage.set.mockImplementation(
    async (key, text) => void moments.push({ ...Object.assign(world.stored, { [key]: text }) }),
  );
  await deletePlace(app, "lisbon");
  await settle();

  expect(moments.length).toBeGreaterThan(2);
  for (const stored of moments) {
    const restarted = await open(stored);
    expect([restarted.ids("places"), restarted.ids("plans")]).toEqual([["farm"], ["spray"]]);
    expect(restarted.app.notices.getState().notice).toBeNull();
  }
});

test("the 51st place and the 1,001st plan are refused, but the last can be edited", async () => {
  const many = (count, make) =>
    Array.from({ length: count }, (_, index) => make({ id: `n${index}` }));
  const { app } = await open(
    savedAs({ places: [aPlace(), ...many(48, aPlace)], plans: many(999, aPlan) }),
  );
  await app.places.add(aFarm());
  await app.plans.put(aPlan());
  await expect(app.places.add(aPlace({ id: "extra" }))).rejects.toThrow(LimitReached);
  await expect(app.plans.put(aPlan({ id: "extra" }))).rejects.toThrow(LimitReached);
  await expect(app.plans.put(aPlan({ title: "Changed" }))).resolves.toBeUndefined();
});
