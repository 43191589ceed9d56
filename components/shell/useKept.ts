import { useState } from "react";

/** The record, or its last state once deleted, so that its screen can leave without a flash of "Nothing here". */
export function useKept<T extends { id: string }>(
  id: string,
  record: T | undefined,
): T | undefined {
  const [kept, keep] = useState(record);
  if (record && record !== kept) keep(record);
  return record ?? (kept?.id === id ? kept : undefined);
}
