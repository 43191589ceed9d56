import type { PhonePreferences, Services } from "@/services/services";

import type { NoticeStore } from "./noticeStore";
import { defaultSettings, type Settings, SettingsSchema } from "./settings";
import { decodeFields, KEYS, type Salvage } from "./storage/format";
import { createSavedStore, type SavedStore } from "./storage/savedStore";

export type SettingsStore = SavedStore<Settings> & {
  /** Shows at once, and says so if it then cannot be saved. */
  change: (changes: Partial<Settings>) => void;
};

export function readSettings(text: string | null, phone: PhonePreferences): Salvage<Settings> {
  return decodeFields(SettingsSchema.entries, defaultSettings(phone), text);
}

export function createSettingsStore(
  services: Services,
  phone: PhonePreferences,
  notices: NoticeStore,
): SettingsStore {
  const store = createSavedStore(services, {
    key: KEYS.settings,
    read: (text) => readSettings(text, phone),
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
