import { menuDefaults, type VoiceMenu } from '@shared/contracts/menus';
import type { Language } from '@shared/language';
import { keysOf } from '@shared/routing/greeting';

export interface GreetingDraft {
  /** Null until the text has been saved as a message. */
  messageId: string | null;
  /** Null is the message's own text or, without a message, the one that follows the keys. */
  text: string | null;
  /** Null is the message's own language or, without a message, the organisation's. */
  language: Language | null;
  /** The keys that it was made for. */
  keys: string;
  /** The message's version when its text was first edited here. */
  basedOn?: number;
}

export interface MenuDraft extends Omit<VoiceMenu, 'id' | 'orgId' | 'version' | 'greetingMessageId' | 'greetingKeys'> {
  greeting: GreetingDraft;
}

export const newMenu = (voicemailMessageId: string): MenuDraft => ({
  ...menuDefaults,
  name: '',
  options: [],
  greeting: { messageId: null, text: null, language: null, keys: '' },
  timeoutTargetType: 'message',
  timeoutTargetId: voicemailMessageId,
  invalidTargetType: 'message',
  invalidTargetId: voicemailMessageId,
});

export const draftOf = (menu: VoiceMenu): MenuDraft => ({
  ...menu,
  greeting: {
    messageId: menu.greetingMessageId,
    text: null,
    language: null,
    keys: menu.greetingKeys ?? keysOf(menu.options),
  },
});
