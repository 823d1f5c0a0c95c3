import type { LiveCall } from '@shared/contracts/live-calls';
import type { Language, Wording } from '@shared/language';
import { formatPhoneNumber } from '@shared/phone/phone-number';

const withheld: Wording = { en: 'Withheld number', fi: 'Salainen numero', sv: 'Dolt nummer' };

function occasionOf({ transfer, direction }: LiveCall): Wording {
  if (transfer?.stage === 'returned') {
    return { en: 'Returned call', fi: 'Palautunut puhelu', sv: 'Samtal i retur' };
  }
  if (transfer) {
    const { name } = transfer.from;
    return { en: `Transfer from ${name}`, fi: `${name} siirtää puhelun`, sv: `${name} kopplar ett samtal` };
  }
  return direction === 'internal'
    ? { en: 'Internal call', fi: 'Sisäpuhelu', sv: 'Internt samtal' }
    : { en: 'Incoming call', fi: 'Saapuva puhelu', sv: 'Inkommande samtal' };
}

export function ringWording(call: LiveCall, language: Language, country: string) {
  const number = call.direction === 'outbound' ? call.toE164 : call.fromE164;
  const detail = call.transfer ? call.transfer.note : call.groupName;
  return {
    title: call.callerName ?? (number ? formatPhoneNumber(number, country) : withheld[language]),
    body: [occasionOf(call)[language], detail].filter(Boolean).join(' · '),
  };
}
