import { I18n } from 'i18n-js';
import { languages, type Language } from '@shared/language';

type Phrase = string | { zero?: string; one: string; other: string };
export type Phrases = Record<string, Record<Language, Phrase>>;

type Placeholders<P> = P extends `${string}%{${infer Name}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : P extends { other: infer Other }
    ? 'count' | Placeholders<Other>
    : never;

type Values = Record<string, string | number>;

export type Translate<P extends Phrases> = <Key extends keyof P & string>(
  key: Key,
  ...values: [Placeholders<P[Key]['en']>] extends [never]
    ? [values?: Values]
    : [values: Values & Record<Placeholders<P[Key]['en']>, string | number>]
) => string;

/** A feature's texts: a translating function for each language. */
export type Texts<P extends Phrases> = Record<Language, Translate<P>> & { phrases: P };

export function defineTexts<const P extends Phrases>(phrases: P): Texts<P> {
  const inLanguage = (language: Language) =>
    Object.fromEntries(Object.entries(phrases).map(([key, phrase]) => [key, phrase[language]]));
  const i18n = new I18n(Object.fromEntries(languages.map((language) => [language, inLanguage(language)])), {
    defaultSeparator: '/',
  });
  // One pass, so that a name which looks like a placeholder stays as it was typed.
  i18n.interpolate = (_, phrase, { values }) => phrase.replace(/%\{(\w+)\}/g, (_, name: string) => values[name]);

  function translator(locale: Language) {
    const fixed: Record<string, string> = {};
    return (key: string, values?: Values) =>
      values
        ? i18n.t(key, { locale, count: values.count as number | undefined, values })
        : (fixed[key] ??= i18n.t(key, { locale, values: {} }));
  }
  return { phrases, en: translator('en'), fi: translator('fi'), sv: translator('sv') } as Texts<P>;
}
