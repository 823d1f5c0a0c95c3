import { limits } from '@shared/limits';
import { invalidField } from '../http/refusals';

export const returnTimePassed = () =>
  invalidField('stateUntil', {
    en: 'The return time has already passed.',
    fi: 'Paluuaika on jo mennyt.',
    sv: 'Återkomsttiden har redan passerat.',
  });

export const returnTimeTooFar = () =>
  invalidField('stateUntil', {
    en: `The return time can be at most ${limits.returnTimeYears} years ahead.`,
    fi: `Paluuaika voi olla enintään ${limits.returnTimeYears} vuoden päässä.`,
    sv: `Återkomsttiden kan ligga högst ${limits.returnTimeYears} år fram i tiden.`,
  });
