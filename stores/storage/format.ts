import * as v from "valibot";

// docs/storage.md describes this format. Whatever is stored in it must open in every later release.
const VERSION = 1;

export const KEYS = {
  settings: "plainsky.settings",
  places: "plainsky.places",
  plans: "plainsky.plans",
  forecastPrefix: "plainsky.forecast.",
  unreadablePrefix: "plainsky.unreadable.",
} as const;

const EnvelopeSchema = v.object({ version: v.literal(VERSION), data: v.unknown() });

/** What could be read of a stored text, and whether anything could not. */
export type Salvage<T> = { value: T; isDamaged: boolean };

/** A list has one record to a line, so that a text cut short loses only its end. */
export function encode(data: object): string {
  const json = Array.isArray(data)
    ? `[\n${data.map((record) => JSON.stringify(record)).join(",\n")}\n]`
    : JSON.stringify(data);
  return `{"version":${VERSION},"data":${json}}`;
}

export function decode<T>(schema: v.GenericSchema<unknown, T>, text: string | null): T | undefined {
  return valid(schema, valid(EnvelopeSchema, parseJson(text ?? ""))?.data);
}

/** Record by record, so that a damaged one never costs the others. */
export function decodeList<T extends { id: string }>(
  schema: v.GenericSchema<unknown, T>,
  text: string | null,
  lenient = schema,
): Salvage<T[]> {
  if (text === null) return { value: [], isDamaged: false };
  const whole = decode(v.array(v.unknown()), text);
  const found = whole ?? text.split("\n").map((line) => parseJson(line.replace(/,$/, "")));
  const sound = found.map((record) => valid(schema, record));
  const records = sound.flatMap((record, index) => record ?? valid(lenient, found[index]) ?? []);
  const value = [...new Map(records.map((record) => [record.id, record])).values()];
  return { value, isDamaged: value.length !== whole?.length || sound.includes(undefined) };
}

/** Field by field, with the default for each one that is missing or damaged. */
export function decodeFields<T extends object>(
  fields: { [K in keyof T]: v.GenericSchema<unknown, T[K]> },
  defaults: () => T,
  text: string | null,
): Salvage<T> {
  const stored = decode(v.record(v.string(), v.unknown()), text);
  const keys = Object.keys(fields) as (keyof T & string)[];
  const sound: Partial<T> = {};
  for (const key of keys) {
    const field = valid(fields[key], stored?.[key]);
    if (field !== undefined) sound[key] = field;
  }
  const unsound = keys.filter((key) => !(key in sound));
  return {
    value: unsound.length > 0 ? { ...defaults(), ...sound } : (sound as T),
    isDamaged: stored ? unsound.some((key) => key in stored) : text !== null,
  };
}

function valid<T>(schema: v.GenericSchema<unknown, T>, data: unknown): T | undefined {
  const result = v.safeParse(schema, data, { abortEarly: true });
  return result.success ? result.output : undefined;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
