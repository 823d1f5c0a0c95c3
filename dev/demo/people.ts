import type { MemberRow } from '@/drizzle/schema';

type Person = Pick<MemberRow, 'name' | 'mobileNumber'> & Partial<MemberRow>;

/** Halla Lämpö sells and services heat pumps. The key is the first part of the e-mail address. */
export const staff = {
  maija: { name: 'Maija Mäkelä', mobileNumber: '+358405550101', role: 'admin' },
  aino: { name: 'Aino Virtanen', mobileNumber: '+358505550118' },
  mikko: { name: 'Mikko Korhonen', mobileNumber: '+358445550120' },
  sofia: { name: 'Sofia Lindqvist', mobileNumber: '+358405550137', chosenState: 'busy', stateNote: 'With a customer' },
  juha: { name: 'Juha Nieminen', mobileNumber: '+358505550141' },
  elina: { name: 'Elina Hämäläinen', mobileNumber: '+358405550159' },
  omar: { name: 'Omar Hassan', mobileNumber: '+358445550162', chosenState: 'away', stateNote: 'Installing in Porvoo' },
  tuomas: { name: 'Tuomas Heikkinen', mobileNumber: '+358405550173', chosenState: 'off_duty' },
  laura: { name: 'Laura Koskinen', mobileNumber: '+358505550186' },
  pekka: { name: 'Pekka Järvinen', mobileNumber: '+358405550190', role: 'admin' },
  annakaisa: { name: 'Anna-Kaisa Väänänen-Lehtonen', mobileNumber: '+358445550205' },
  linh: { name: 'Linh Nguyen', mobileNumber: '+358505550217' },
  ville: { name: 'Ville Salo', mobileNumber: '+358405550224', chosenState: 'off_duty' },
} satisfies Record<string, Person>;

export type StaffKey = keyof typeof staff;

export const emailOf = (key: string) => `${key}@halla.example`;

export const demoLogins = {
  admin: { email: emailOf('maija'), about: 'Administrator, and in Sales' },
  agent: { email: emailOf('aino'), about: 'Agent in Sales' },
  expired: { email: emailOf('ville'), about: 'His licence has expired' },
  empty: { email: 'noora@kaisla.example', about: 'Administrator of an empty organisation' },
};

/** Name, company and numbers. */
export const sharedContacts: [string, string | null, ...string[]][] = [
  ['Riikka Salonen', 'Isännöinti Salonen Oy', '+358405551201', '+358955512010'],
  ['Antti Rautio', 'Rakennus Rautio Oy', '+358505551312'],
  ['Karin Sjöberg', 'Bostads Ab Strandgården', '+358445551428'],
  ['Test Oy', null, '+358401234567'],
  ['Petri Laaksonen', 'LVI-Tukku Laaksonen', '+358405551530'],
  ['Hotelli Kuutamo', null, '+358955516400'],
  ['Sanna Tuominen', 'As Oy Pihlajatie 12', '+358505551757'],
  ['Jari Kettunen', 'Sähkö-Kettunen Ky', '+358405551861'],
  ['Marjatta Öhman', null, '+358445551979'],
  ['Leipomo Ruisrääkkä', null, '+358955520800'],
  ['Timo Ylä-Anttila', 'Kiinteistöhuolto Otava', '+358505552192'],
  ['Amina Warsame', 'Päiväkoti Tuulenpesä', '+358405552206'],
  ['Erik Lundgren', 'Norrkyla AB', '+46701740612'],
  ['Hanna Peltola', 'Tilitoimisto Peltola', '+358445552428'],
  ['Kari Mustonen', 'Kuljetus Mustonen Oy', '+358405552530'],
  ['Kadri Tamm', 'Soojus OÜ', '+37255552647'],
  ['Eero Niskanen', null, '+358505552753'],
  ['Liisa Åkerlund', 'Arkkitehdit Åkerlund & Aho', '+358405552869'],
];
