import type { Services } from "@/services/services";

import type { NoticeStore } from "./noticeStore";
import { MAX_PLACES, type Place, PlaceSchema, PlaceWithSoundCrops } from "./place";
import { LimitReached } from "./record";
import { decodeList, KEYS, type Salvage } from "./storage/format";
import { createSavedStore, type SavedStore } from "./storage/savedStore";

export type PlaceStore = SavedStore<Place[]> & {
  find: (id: string) => Place | undefined;
  add: (place: Place) => Promise<void>;
  /** A new `sortOrder` moves the place to that position. A deleted place stays deleted. */
  update: (id: string, changesTo: (latest: Place) => Partial<Place>) => Promise<void>;
  remove: (id: string) => Promise<void>;
};

export function readPlaces(text: string | null): Salvage<Place[]> {
  return decodeList(PlaceSchema, text, PlaceWithSoundCrops);
}

export function createPlaceStore(services: Services, notices: NoticeStore): PlaceStore {
  const store = createSavedStore<Place[]>(services, {
    key: KEYS.places,
    initial: [],
    read: readPlaces,
    onDamage: notices.reportDamage,
  });
  const find = (id: string): Place | undefined =>
    store.getState().value.find((place) => place.id === id);

  return {
    ...store,
    find,
    add: (place) =>
      store.save((places) => {
        const others = without(places, place.id);
        if (others.length >= MAX_PLACES) throw new LimitReached("places.limit", MAX_PLACES);
        return inserted(others, place);
      }),
    update: (id, changesTo) =>
      store.save((places) => {
        const place = find(id);
        return place ? inserted(without(places, id), { ...place, ...changesTo(place) }) : places;
      }),
    remove: (id) => store.save((places) => numbered(without(places, id))),
  };
}

const without = (places: Place[], id: string): Place[] => places.filter((place) => place.id !== id);

function inserted(places: Place[], place: Place): Place[] {
  return numbered([...places.slice(0, place.sortOrder), place, ...places.slice(place.sortOrder)]);
}

function numbered(places: Place[]): Place[] {
  return places.map((place, sortOrder) =>
    place.sortOrder === sortOrder ? place : { ...place, sortOrder },
  );
}
