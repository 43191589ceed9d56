import { createStore, type StoreApi } from "zustand/vanilla";

import type { TextKey } from "@/language/table";

/** A message at the foot of the screen. It stays until it is closed or its screen is left. */
export type Notice = {
  message: TextKey | { text: string };
  /** Text for the user to copy. */
  quote?: string;
  undo?: () => void;
  /** Follows the user from screen to screen, as it tells of something lost. */
  isLasting?: boolean;
};

export type NoticeStore = StoreApi<{ notice: Notice | null }> & {
  show: (notice: Notice) => void;
  dismiss: () => void;
  /** The screen that showed the notice has been left. */
  leave: (notice: Notice) => void;
  reportFailedSave: () => void;
  reportDamage: () => void;
};

export function createNoticeStore(): NoticeStore {
  const store = createStore<{ notice: Notice | null }>(() => ({ notice: null }));
  const show = (notice: Notice): void => store.setState({ notice });
  const dismiss = (): void => store.setState({ notice: null });
  return {
    ...store,
    show,
    dismiss,
    leave(notice) {
      if (!notice.isLasting && store.getState().notice === notice) dismiss();
    },
    reportFailedSave: () => show({ message: "form.saveFailed", isLasting: true }),
    reportDamage: () => show({ message: "trouble.damaged", isLasting: true }),
  };
}
