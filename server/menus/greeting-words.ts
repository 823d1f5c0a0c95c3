import type { GreetingWords } from '@shared/contracts/menus';
import type { Wording } from '@shared/language';
import { limits } from '@shared/limits';
import type { Actor } from '../http/route';
import type { MessageAudio } from '../messages/message-audio';
import { keepAWhile } from '../messages/message-files';
import type { Services } from '../services';
import type { SetupChange } from '../setup/change-setup';
import { setupRecords } from '../setup/setup-records';

const nameEndings: Wording = { en: ': greeting', fi: ': tervehdys', sv: ': hälsning' };

function nameAfter(menuName: string, ending: string) {
  const stem = [...menuName];
  while (stem.join('').length + ending.length > limits.nameLength) stem.pop();
  return stem.join('') + ending;
}

/**
 * Makes a greeting's audio before the set-up is locked, and gives the step that saves it in its menu's transaction. Callers
 * thus never get new keys with old words, and a refusal of either changes neither.
 */
export function greetingSpeaker(services: Services, { newContent }: MessageAudio) {
  const messages = setupRecords(services, 'message', { nameOf: ({ name }) => name });

  return async (actor: Actor, { messageId, version, ...words }: GreetingWords) => {
    const spoken = { language: words.language, ...(await newContent(actor, words)) };

    return (change: SetupChange, menuName: string) => {
      if (!messageId) {
        const name = nameAfter(menuName, nameEndings[change.organisation.language]);
        return messages.createIn(change, { ...spoken, name, takesVoicemail: false });
      }
      return messages.updateIn(change, messageId, async ({ audioFile }) => {
        await keepAWhile(services, audioFile);
        return { ...spoken, version };
      });
    };
  };
}
