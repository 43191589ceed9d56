import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/services";

import { encode, KEYS, type Salvage } from "./format";

/** A store that mirrors one storage key. */
export type SavedStore<T> = StoreApi<{ value: T; status: "unread" | "ready" | "unreadable" }> & {
  /** Reads the key once. Rejects if the storage cannot be read, and may then be tried again. */
  load: () => Promise<void>;
  /** Writes first and shows after, so a rejected save has changed nothing. */
  save: (edit: (value: T) => T) => Promise<void>;
};

type Options<T> = {
  key: string;
  initial: T;
  /** `isPartial` leaves out something sound, which is copied aside like damage but not reported. */
  read: (text: string | null) => Salvage<T> & { isPartial?: boolean };
  onDamage: () => void;
};

export function createSavedStore<T extends object>(
  { storage, now }: Pick<Services, "storage" | "now">,
  { key, initial, read, onDamage }: Options<T>,
): SavedStore<T> {
  const store: StoreApi<ReturnType<SavedStore<T>["getState"]>> = createStore(() => ({
    value: initial,
    status: "unread",
  }));
  let loading: Promise<void> | undefined;
  let lastSave = Promise.resolve();
  let damagedText: string | null = null;

  async function readKey(): Promise<void> {
    const text = await storage.get(key);
    const { value, isDamaged, isPartial } = read(text);
    store.setState({ value, status: "ready" });
    if (isDamaged) onDamage();
    else if (!isPartial) return;
    damagedText = text;
    // On a full disk the repair waits for the next save.
    save((salvaged) => salvaged).catch(() => undefined);
  }

  function load(): Promise<void> {
    loading ??= readKey().catch((error: unknown) => {
      loading = undefined;
      store.setState({ value: read(null).value, status: "unreadable" });
      throw error;
    });
    return loading;
  }

  async function write(edit: (value: T) => T): Promise<void> {
    await load();
    const before = store.getState().value;
    const value = edit(before);
    if (damagedText !== null)
      await storage.set(`${KEYS.unreadablePrefix}${now()}.${key}`, damagedText);
    damagedText = null;
    await storage.set(key, encode(value));
    if (value !== before) store.setState({ value });
  }

  function save(edit: (value: T) => T): Promise<void> {
    const saving = lastSave.then(() => write(edit));
    lastSave = saving.catch(() => undefined);
    return saving;
  }

  return { ...store, load, save };
}
