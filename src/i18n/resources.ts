import en from './en';
import es from './es';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

type Wording = typeof en;

export const resources: Record<Language, Wording> = {en, es};

/** The keys under one group of any namespace, as in `fleet:errors.vanNotActive`. */
export type WordingKey<Group extends string> = {
  [Area in keyof Wording]: Group extends keyof Wording[Area]
    ? `${Area}:${Group}.${keyof Wording[Area][Group] & string}`
    : never;
}[keyof Wording];

export const isErrorKey = (text: string): text is WordingKey<'errors'> =>
  /^\w+:errors\.\w+$/.test(text);

export const bestLanguage = (tags: readonly string[]): Language =>
  tags.flatMap(tag => LANGUAGES.filter(language => tag.startsWith(language)))[0] ?? 'en';
