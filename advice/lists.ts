export type NonEmpty<T> = [T, ...T[]];

export function hasAny<T>(items: T[]): items is NonEmpty<T> {
  return items.length > 0;
}

export function lastOf<T>(items: NonEmpty<T>): T {
  return items[items.length - 1] as T;
}

/** The first item with the highest score. A NaN score never wins over a known one. */
export function highest<T>(items: NonEmpty<T>, score: (item: T) => number): T;
export function highest<T>(items: T[], score: (item: T) => number): T | undefined;
export function highest<T>(items: T[], score: (item: T) => number): T | undefined {
  let best = items[0];
  let bestScore = -Infinity;
  for (const item of items) {
    const value = score(item);
    if (value > bestScore) {
      best = item;
      bestScore = value;
    }
  }
  return best;
}

export function lowest<T>(items: NonEmpty<T>, score: (item: T) => number): T {
  return highest(items, (item) => -score(item));
}

/** Each unbroken stretch of items that pass. */
export function runsOf<T>(items: T[], passes: (item: T) => boolean): NonEmpty<T>[] {
  const runs: NonEmpty<T>[] = [];
  let open: NonEmpty<T> | null = null;
  for (const item of items) {
    if (!passes(item)) open = null;
    else if (open) open.push(item);
    else runs.push((open = [item]));
  }
  return runs;
}

/** The earliest wins a tie. */
export function longestRun<T>(items: T[], passes: (item: T) => boolean): NonEmpty<T> | undefined {
  return highest(runsOf(items, passes), (run) => run.length);
}

/** The first answer that `find` gives, without asking about the items after it. */
export function firstFound<T, R>(items: T[], find: (item: T) => R | undefined): R | undefined {
  for (const item of items) {
    const found = find(item);
    if (found) return found;
  }
  return undefined;
}
