import { numberProblems, readPhoneNumber } from '@shared/phone/phone-number';
import { useMe } from './use-me';
import { useLanguage } from './use-texts';

/** Says what is wrong with a typed number, as the server would. Whether it may be empty is the contract's matter. */
export function usePhoneProblem() {
  const { country } = useMe().organisation;
  const language = useLanguage();
  return (typed: string | null | undefined) => {
    const problem = typed?.trim() ? readPhoneNumber(typed, country).problem : undefined;
    return problem && numberProblems[problem][language];
  };
}
