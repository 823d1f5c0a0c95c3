import { digits, type Digit, type MenuOption, type VoiceMenu } from '../contracts/menus';
import type { Language } from '../language';

/** As a greeting lists them: 1 to 9, then 0, star and hash. */
const spokenOrder: Digit[] = [...digits.slice(0, 9), '0', '*', '#'];

export const inSpokenOrder = <Keyed extends { digit: Digit }>(keyed: Keyed[]) =>
  spokenOrder.flatMap((digit) => keyed.filter((each) => each.digit === digit));

const wordings = {
  en: {
    target: (name: string) => `For ${name}`,
    repeat: 'To hear the options again',
    back: 'To go back',
    press: 'press',
    signs: { '*': 'star', '#': 'hash' },
  },
  fi: {
    // A name cannot be inflected safely, so it stands alone, as it does in most Finnish menus.
    target: (name: string) => name,
    repeat: 'Jos haluat kuulla vaihtoehdot uudelleen',
    back: 'Jos haluat palata takaisin',
    press: 'paina',
    signs: { '*': 'tähteä', '#': 'ruutua' },
  },
  sv: {
    target: (name: string) => `För ${name}`,
    repeat: 'För att höra alternativen igen',
    back: 'För att gå tillbaka',
    press: 'tryck',
    signs: { '*': 'stjärna', '#': 'fyrkant' },
  },
};

/** One line for each key. */
export function writeGreeting(options: MenuOption[], nameOf: (option: MenuOption) => string, language: Language) {
  const words = wordings[language];
  return inSpokenOrder(options)
    .map((option) => {
      const choice = option.targetId === null ? words[option.targetType] : words.target(nameOf(option));
      const key = option.digit === '*' || option.digit === '#' ? words.signs[option.digit] : option.digit;
      return `${choice}, ${words.press} ${key}.`;
    })
    .join('\n');
}

/** The same for two menus exactly when their keys do the same things. */
export const keysOf = (options: MenuOption[]) =>
  inSpokenOrder(options)
    .map(({ digit, targetType, targetId }) => `${digit}=${targetId ?? targetType}`)
    .join(',');

export const isGreetingOutdated = ({ greetingKeys, options }: Pick<VoiceMenu, 'greetingKeys' | 'options'>) =>
  greetingKeys !== null && greetingKeys !== keysOf(options);
