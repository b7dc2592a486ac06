export const languages = ['vi', 'en'] as const;
export type Language = (typeof languages)[number];

export const defaultLanguage: Language = 'vi';

/** One sentence in every language. */
export type Wording = Record<Language, string>;
export type WordingValues = Record<string, string | number>;

/** Fills each `{name}` in one pass, so a value that itself holds braces stays as typed. */
export function say(wording: Wording, language: Language, values: WordingValues = {}): string {
  return wording[language].replace(/\{(\w+)\}/g, (_, name: string) => String(values[name] ?? ''));
}
