import type { Services } from "@/services/services";

import type { NoticeStore } from "./noticeStore";
import { defaultSettings, type Settings, SettingsSchema } from "./settings";
import { decodeFields, KEYS, type Salvage } from "./storage/format";
import { createSavedStore, type SavedStore } from "./storage/savedStore";

export type SettingsStore = SavedStore<Settings> & {
  /** Shows at once, and says so if it then cannot be saved. */
  change: (changes: Partial<Settings>) => void;
};

/** Never shown: the settings are read before the first screen. */
const UNASKED = {
  language: "en",
  tempUnit: "C",
  windUnit: "kmh",
  rainUnit: "mm",
  twelveHour: false,
  decimalMarks: {},
} as const;

export function readSettings(
  text: string | null,
  preferences: Services["preferences"],
): Salvage<Settings> {
  return decodeFields(SettingsSchema.entries, () => defaultSettings(preferences()), text);
}

export function createSettingsStore(services: Services, notices: NoticeStore): SettingsStore {
  const store = createSavedStore(services, {
    key: KEYS.settings,
    initial: defaultSettings(UNASKED),
    read: (text) => readSettings(text, services.preferences),
    onDamage: notices.reportDamage,
  });
  return {
    ...store,
    change(changes) {
      store.setState(({ value }) => ({ value: { ...value, ...changes } }));
      store.save((shown) => shown).catch(notices.reportFailedSave);
    },
  };
}
