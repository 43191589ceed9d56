/** Typed text without stray spaces, with accents composed, and with no half of an emoji. */
export function tidy(typed: string): string {
  return typed
    .replace(/[\ud800-\udfff]/gu, "")
    .replace(/\s+/g, " ")
    .trim()
    .normalize();
}

/** Counts an emoji as one character, where `length` counts two. */
export function lengthOf(text: string): number {
  return [...text].length;
}

export function shortened(text: string, limit: number): string {
  return [...text].slice(0, limit).join("").trim();
}

/** A Hindi keyboard may type its own digits. */
export function withWesternDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String("०१२३४५६७८९".indexOf(digit)));
}
