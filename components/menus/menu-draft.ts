import { menuDefaults, type VoiceMenu } from '@shared/contracts/menus';
import type { PreparedAudio, VoiceMessage } from '@shared/contracts/messages';
import type { Language } from '@shared/language';
import { keysOf } from '@shared/routing/greeting';

export interface GreetingDraft {
  /** Null until it has been saved as a message. */
  messageId: string | null;
  /** Null is the message's own kind or, without a message, text. */
  source: VoiceMessage['source'] | null;
  take: PreparedAudio | null;
  isRecording: boolean;
  /** Null is the message's own text or, without one, the one that follows the keys. */
  text: string | null;
  /** If set, the text is these words and then the lines that follow the keys. */
  opening: string | null;
  /** Null is the message's own language or, without a message, the organisation's. */
  language: Language | null;
  /** The keys that it was made for. */
  keys: string;
  /** The message's version when it was first edited here. */
  basedOn?: number;
}

export interface MenuDraft extends Omit<VoiceMenu, 'id' | 'orgId' | 'version' | 'greetingMessageId' | 'greetingKeys'> {
  greeting: GreetingDraft;
}

export const unedited = { source: null, take: null, isRecording: false, text: null, opening: null, language: null };

export const newMenu = (voicemailMessageId: string): MenuDraft => ({
  ...menuDefaults,
  name: '',
  options: [],
  greeting: { ...unedited, messageId: null, keys: '' },
  timeoutTargetType: 'message',
  timeoutTargetId: voicemailMessageId,
  invalidTargetType: 'message',
  invalidTargetId: voicemailMessageId,
});

export const draftOf = (menu: VoiceMenu): MenuDraft => ({
  ...menu,
  greeting: {
    ...unedited,
    messageId: menu.greetingMessageId,
    keys: menu.greetingKeys ?? keysOf(menu.options),
  },
});
