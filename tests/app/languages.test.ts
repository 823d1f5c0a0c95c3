import { defineTexts } from '@/lib/i18n/define-texts';
import { languages } from '@shared/language';
import { expect, test } from 'vitest';

const files = Object.entries(import.meta.glob('../../locales/**/*.ts', { eager: true }));
const formsOf = (phrase) => (typeof phrase === 'string' ? [phrase] : [phrase?.one, phrase?.other]);
const placeholdersIn = (phrase) =>
  [
    ...new Set(
      formsOf(phrase)
        .join()
        .match(/%\{\w+\}/g),
    ),
  ].sort();

test.each(files)('%s has every text in all three languages, with the same placeholders', (_file, exported) => {
  const phrases = Object.values(exported).flatMap((texts) => Object.entries(texts.phrases ?? {}));
  expect(phrases).not.toEqual([]);
  for (const [key, phrase] of phrases) {
    for (const language of languages) {
      for (const form of formsOf(phrase[language])) expect(form, `${key}.${language}`).toMatch(/\S/);
      expect(placeholdersIn(phrase[language]), `${key}.${language}`).toEqual(placeholdersIn(phrase.en));
    }
  }
});

test('counts choose the plural, and names stay as they were typed', () => {
  const { fi } = defineTexts({ calls: { fi: { one: '%{name}: puhelu', other: '%{name}: %{count} puhelua' } } });
  expect(fi('calls', { name: 'Aino', count: 1 })).toBe('Aino: puhelu');
  expect(fi('calls', { name: '$& %{count}', count: 0 })).toBe('$& %{count}: 0 puhelua');
});
