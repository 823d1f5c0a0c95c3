import { useMe } from '@/hooks/use-me';
import { useResourceList } from '@/hooks/use-resource';
import { openingOf } from '@/lib/admin/greeting-opening';
import { keysOf, writeGreeting } from '@shared/routing/greeting';
import { groupReferences, menuReferences, numberReferences } from '@shared/routing/references';
import type { MenuDraft } from './menu-draft';
import { useKeyLooks } from './use-key-looks';

/** Words that were typed into a new greeting before the menu had keys, unless they speak of keys themselves. */
function earlyWelcome({ greeting: { messageId, text, keys }, options }: MenuDraft, names: string[]) {
  if (messageId || text === null || keys !== '' || options.length === 0) return null;
  const welcome = openingOf(text, names);
  return welcome === text.trim() ? welcome && `${welcome}\n` : null;
}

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
    const written = writeGreeting(options, (option) => lookOf(option).name, language);
    const source = greeting.source ?? message?.source ?? 'text';
    const isLoading = greeting.messageId !== null && !messages;
    const savedOptions = menus?.find(({ id }) => id === menuId)?.options ?? [];
    const names = [...options, ...savedOptions].map((option) => lookOf(option).name);
    const opening = greeting.opening ?? earlyWelcome(draft, names);
    const ownText = opening === null ? (greeting.text ?? message?.text ?? null) : null;
    const followsKeys = source === 'text' && ownText === null && !isLoading;
    /** Null for a recording, and until the message is known. */
    const text = source === 'recording' ? null : followsKeys ? (opening ?? '') + written : ownText;
    const recording = greeting.take ?? (message?.source === 'recording' ? message : null);
    const needsTake = source === 'recording' && !recording;
    const welcome = followsKeys ? (opening ?? '').trim() : openingOf(text ?? '', names);
    const isWritten = followsKeys || (written !== '' && text?.replace(welcome, '').trim() === written);
    const keys = isWritten || needsTake ? keysOf(options) : greeting.keys;
    const isEdited = text === null ? greeting.take !== null : text !== message?.text || language !== message.language;
    return {
      ...{ message, source, language, text, recording, written, isWritten, followsKeys, needsTake, keys, isEdited },
      /** What a rewrite from the keys keeps. */
      welcome,
      isOutdated: keys !== keysOf(options),
      /** The edit would change what callers hear elsewhere, so it is saved as a new message. */
      needsCopy: isEdited && message !== undefined && isUsedElsewhere(message.id, draft),
    };
  };
}
