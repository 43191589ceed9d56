import type { TextKey } from "@/language/table";

/** Each text of a translation table, with its dotted key. */
export function entriesOf(node: object, prefix = ""): [TextKey, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[(prefix + key) as TextKey, value]]
      : entriesOf(value, `${prefix}${key}.`),
  );
}
