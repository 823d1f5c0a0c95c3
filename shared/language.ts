export const languages = ['en', 'fi', 'sv'] as const;
export type Language = (typeof languages)[number];

/** One sentence in every language, so that none can be forgotten. */
export type Wording = Readonly<Record<Language, string>>;

/** Each in its own language. */
export const languageNames: Wording = { en: 'English', fi: 'Suomi', sv: 'Svenska' };
