/** Each language by its own name, so that a reader can find it from any other. */
export const LANGUAGE_NAMES = {
  en: "English",
  es: "Español",
  pt: "Português",
  fr: "Français",
  hi: "हिन्दी",
  sw: "Kiswahili",
  id: "Bahasa Indonesia",
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** The language of a tag such as "pt-BR" or "in_ID". Android still calls Indonesian "in". */
export function languageOf(tag: string): Language | undefined {
  const [code] = tag.toLowerCase().split(/[-_]/);
  return LANGUAGES.find((language) => language === (code === "in" ? "id" : code));
}
