import { limits } from '@shared/limits';
import { invalidField } from '../http/refusals';

export const noSingleParty = () =>
  invalidField('to', {
    en: 'Choose either a number or a colleague to call.',
    fi: 'Valitse joko numero tai kollega, jolle soitat.',
    sv: 'Välj antingen ett nummer eller en kollega att ringa.',
  });

export const shortNumber = () =>
  invalidField(
    'to',
    {
      en: 'Call emergency and short numbers with your phone’s own dialler.',
      fi: 'Soita hätä- ja lyhytnumeroihin puhelimen omalla puhelusovelluksella.',
      sv: 'Ring nöd- och kortnummer med telefonens egen telefonapp.',
    },
    'short_number',
  );

export const notDisplayable = () =>
  invalidField('displayNumberId', {
    en: 'This number cannot be shown to outsiders. Choose another display number.',
    fi: 'Tätä numeroa ei voi näyttää ulkopuolisille. Valitse toinen näkyvä numero.',
    sv: 'Det här numret kan inte visas utåt. Välj ett annat visningsnummer.',
  });

export const keyTooLong = () =>
  invalidField('Idempotency-Key', {
    en: `Idempotency-Key can have at most ${limits.idempotencyKeyLength} characters.`,
    fi: `Idempotency-Key voi olla enintään ${limits.idempotencyKeyLength} merkkiä pitkä.`,
    sv: `Idempotency-Key får ha högst ${limits.idempotencyKeyLength} tecken.`,
  });
