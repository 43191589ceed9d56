import type english from "./tables/en.json";

/** Every language has exactly the keys of the English table. */
export type Table = typeof english;

type Paths<T> = {
  [K in keyof T & string]: T[K] extends string ? K : `${K}.${Paths<T[K]>}`;
}[keyof T & string];

/** A key that ends in `_one` is the singular of the key without it. i18next picks between them. */
export type TextKey = Exclude<Paths<Table>, `${string}_one`>;
