import { formatPhoneNumber } from '@shared/phone/phone-number';
import { createContext, use } from 'react';
import type { ConsoleState, LineView, OrganisationView } from '../protocol';

interface Scene {
  state: ConsoleState;
  organisation: OrganisationView;
  /** One line is heard at a time: the one last touched. */
  holdToEar(lineId: string | undefined): void;
}

export const SceneContext = createContext<Scene | null>(null);

export function useScene() {
  const scene = use(SceneContext) as Scene;
  const { state, organisation } = scene;
  const members = state.organisations.flatMap((each) => each.members);
  const spell = (e164: string) => formatPhoneNumber(e164, organisation.country);
  return {
    ...scene,
    spell,
    isHandset: (line: LineView) => !line.placed && members.some(({ mobileNumber }) => mobileNumber === line.number),
    nameOf: (number: string | null) =>
      number === null
        ? 'Withheld number'
        : (members.find(({ mobileNumber }) => mobileNumber === number)?.name ??
          organisation.contacts.find(({ e164 }) => e164 === number)?.name ??
          spell(number)),
  };
}

export const clockTime = (time: number) => new Date(time).toLocaleTimeString('en-GB');
