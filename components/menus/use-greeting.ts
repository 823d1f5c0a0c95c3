import { useMe } from '@/hooks/use-me';
import { useResourceList } from '@/hooks/use-resource';
import type { Language } from '@shared/language';
import { keysOf, writeGreeting } from '@shared/routing/greeting';
import { groupReferences, menuReferences, numberReferences } from '@shared/routing/references';
import type { MenuDraft } from './menu-draft';
import { useKeyLooks } from './use-key-looks';

export type Greeting = ReturnType<ReturnType<typeof useGreeting>>;

/** Works out what a draft's greeting says, and how it stands to the keys and to its saved message. */
export function useGreeting(menuId: string | undefined) {
  const { organisation } = useMe();
  const lookOf = useKeyLooks();
  const { data: messages } = useResourceList('messages');
  const { data: numbers } = useResourceList('numbers');
  const { data: groups } = useResourceList('groups');
  const { data: menus } = useResourceList('menus');

  function isUsedElsewhere(messageId: string, draft: MenuDraft) {
    if (!numbers || !groups || !menus || messageId === organisation.voicemailMessageId) return true;
    return [
      ...numbers.flatMap(numberReferences),
      ...groups.flatMap(groupReferences),
      ...menus.filter(({ id }) => id !== menuId).flatMap(menuReferences),
      ...menuReferences({ ...draft, greetingMessageId: '' }),
    ].some(({ id }) => id === messageId);
  }

  return (draft: MenuDraft) => {
    const { greeting, options } = draft;
    const message = messages?.find(({ id }) => id === greeting.messageId);
    const language = greeting.language ?? message?.language ?? organisation.language;
    const writtenIn = (wanted: Language) => writeGreeting(options, (option) => lookOf(option).name, wanted);
    const written = writtenIn(language);
    const followsKeys = greeting.messageId === null && greeting.text === null;
    /** Null for a recording. */
    const text = followsKeys ? written : (greeting.text ?? message?.text ?? null);
    const keys = text === written ? keysOf(options) : greeting.keys;
    return {
      message,
      language,
      text,
      writtenIn,
      followsKeys,
      keys,
      isOutdated: keys !== keysOf(options),
      isEdited: text !== message?.text || language !== message.language,
      isShared: message !== undefined && isUsedElsewhere(message.id, draft),
    };
  };
}
