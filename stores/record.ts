export function newRecord(now: number): { id: string; createdAt: string } {
  const id = now.toString(36) + Math.random().toString(36).slice(2, 8);
  return { id, createdAt: new Date(now).toISOString() };
}

/** Thrown by a save that would pass a stated limit. */
export class LimitReached extends Error {
  constructor(
    readonly textKey: "places.limit" | "plans.limit",
    readonly limit: number,
  ) {
    super(`No room for more than ${limit}`);
  }
}
