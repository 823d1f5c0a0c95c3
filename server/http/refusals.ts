import type { Wording } from '@shared/language';
import type { FieldProblems } from '@shared/validation/field-errors';
import { Refusal } from './refusal';

const checkFields: Wording = {
  en: 'Some of the details need correcting.',
  fi: 'Tiedoissa on korjattavaa.',
  sv: 'Några av uppgifterna behöver rättas.',
};

export const invalidFields = (fields: FieldProblems) => new Refusal(400, 'invalid', checkFields, { fields });

/** For a problem whose wording is a whole explanation by itself. */
export const invalidField = (field: string, wording: Wording, code = 'invalid') =>
  new Refusal(400, code, wording, { fields: { [field]: wording } });

export const unreadableRequest = () =>
  invalidField('body', {
    en: 'The request could not be read. Its body must be JSON in UTF-8.',
    fi: 'Pyyntöä ei voitu lukea. Sisällön on oltava UTF-8-muotoista JSONia.',
    sv: 'Begäran gick inte att läsa. Innehållet måste vara JSON i UTF-8.',
  });

export const unchangeable = (field: string) =>
  invalidFields({
    [field]: {
      en: 'This cannot be changed here.',
      fi: 'Tätä tietoa ei voi muuttaa tässä.',
      sv: 'Det här går inte att ändra här.',
    },
  });

export const notFound = () =>
  new Refusal(404, 'not_found', {
    en: 'This does not exist, or it has been deleted.',
    fi: 'Tätä ei löydy, tai se on poistettu.',
    sv: 'Det här finns inte, eller så har det tagits bort.',
  });

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw notFound();
  return value;
}

export function tooLarge(bytes: number) {
  const [amount, prefix] = bytes >= 1024 ** 2 ? [bytes / 1024 ** 2, 'M'] : [bytes / 1024, 'k'];
  return new Refusal(413, 'too_large', {
    en: `This is too large. The limit is ${amount} ${prefix}B.`,
    fi: `Tämä on liian suuri. Enimmäiskoko on ${amount} ${prefix}t.`,
    sv: `Det här är för stort. Gränsen är ${amount} ${prefix}B.`,
  });
}

export function tooOften(retryAfterMs: number) {
  const minutes = Math.ceil(retryAfterMs / 60_000);
  return new Refusal(
    429,
    'too_many_requests',
    {
      en: `Too many tries. Wait ${minutes} min and try again.`,
      fi: `Liian monta yritystä. Odota ${minutes} min ja yritä uudelleen.`,
      sv: `För många försök. Vänta ${minutes} min och försök igen.`,
    },
    { retryAfterSec: Math.ceil(retryAfterMs / 1000) },
  );
}

export const databaseDown = () =>
  new Refusal(
    503,
    'database_down',
    {
      en: 'The server cannot reach its database. Calls in progress go on. Try again in a moment.',
      fi: 'Palvelin ei saa yhteyttä tietokantaan. Käynnissä olevat puhelut jatkuvat. Yritä hetken kuluttua uudelleen.',
      sv: 'Servern når inte sin databas. Pågående samtal fortsätter. Försök igen om en stund.',
    },
    { retryAfterSec: 2 },
  );

export const serverFault = () =>
  new Refusal(500, 'server_fault', {
    en: 'Something went wrong on the server. Try again.',
    fi: 'Palvelimella tapahtui virhe. Yritä uudelleen.',
    sv: 'Något gick fel på servern. Försök igen.',
  });
