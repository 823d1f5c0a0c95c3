import type { Group } from '../contracts/groups';
import type { VoiceMenu } from '../contracts/menus';
import type { VoiceMessage } from '../contracts/messages';
import type { CompanyNumber } from '../contracts/numbers';
import type { Organisation } from '../contracts/organisation';
import type { Schedule } from '../contracts/schedules';

export interface RoutedGroup extends Group {
  lastAnsweredMemberId: string | null;
}

export interface RoutedMessage extends Omit<VoiceMessage, 'audioUrl'> {
  /** Null for the unedited standard voicemail message, which is the `voicemail` prompt in its language. */
  audioFile: string | null;
}

/** All that administrators have set up for one organisation's calls, by id. */
export interface RoutingSetup {
  organisation: Organisation;
  /** Oldest first. */
  numbers: ReadonlyMap<string, CompanyNumber>;
  groups: ReadonlyMap<string, RoutedGroup>;
  menus: ReadonlyMap<string, VoiceMenu>;
  messages: ReadonlyMap<string, RoutedMessage>;
  schedules: ReadonlyMap<string, Schedule>;
}
