import { useApp, useSetting } from "@/stores/hooks";
import type { Settings } from "@/stores/settings";

/** Binds a picker or a row of choices to one setting. */
export function useChoice<K extends keyof Settings>(
  key: K,
): { value: Settings[K]; onChange: (value: Settings[K]) => void } {
  const { settings } = useApp();
  return { value: useSetting(key), onChange: (value) => settings.change({ [key]: value }) };
}
