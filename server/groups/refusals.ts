import { limits } from '@shared/limits';
import { Refusal } from '../http/refusal';
import { invalidField } from '../http/refusals';

export const ownOverflow = () =>
  invalidField(
    'overflowTargetId',
    {
      en: 'A group cannot be its own overflow target.',
      fi: 'Ryhmä ei voi olla oma ylivuotokohteensa.',
      sv: 'En grupp kan inte koppla vidare till sig själv.',
    },
    'own_overflow',
  );

export const groupFull = () =>
  new Refusal(409, 'group_full', {
    en: `This group is full. It can have ${limits.groupMembers} members.`,
    fi: `Ryhmä on täynnä. Siinä voi olla enintään ${limits.groupMembers} jäsentä.`,
    sv: `Gruppen är full. Den kan ha högst ${limits.groupMembers} medlemmar.`,
  });
