import type { PreparedAudio } from '@shared/contracts/messages';
import type { Language } from '@shared/language';
import { limits } from '@shared/limits';
import { required } from '@shared/validation/field-errors';
import { hash } from 'node:crypto';
import type { MessageSource } from '../audio/prepare-message';
import { perMinute } from '../http/rate-limit';
import { invalidField } from '../http/refusals';
import type { Actor } from '../http/route';
import type { Services } from '../services';
import type { SetupRow } from '../setup/setup-records';
import { draftLifetimeSec, saveMessageFile } from './message-files';

type Content = Pick<SetupRow<'message'>, 'source' | 'text' | 'audioFile' | 'durationSec'>;

interface Wanted {
  source?: Content['source'];
  text?: string | null;
  language: Language;
  audioToken?: string;
}

interface Draft {
  orgId: string;
  audioFile: string;
  durationSec: number;
  /** What was spoken, or null for a recording. */
  wordsHash: string | null;
}

const noRecording = () =>
  invalidField(
    'audioToken',
    {
      en: 'The recording is missing or has expired. Record it again.',
      fi: 'Äänite puuttuu tai on vanhentunut. Äänitä se uudelleen.',
      sv: 'Inspelningen saknas eller har gått ut. Spela in den på nytt.',
    },
    'audio_missing',
  );

const wordsHashOf = (source: MessageSource) =>
  'text' in source ? hash('sha256', `${source.language} ${source.text}`, 'base64url') : null;

export type MessageAudio = ReturnType<typeof messageAudio>;

/** Makes the audio of messages and greetings, within one limit for each member. */
export function messageAudio(services: Services) {
  const { audio } = services;
  const tokens = audio.signer<Draft>('message draft', draftLifetimeSec);
  const count = perMinute(limits.messagePreviewsPerMemberPerMinute);

  async function prepare(orgId: string, source: MessageSource): Promise<Draft> {
    const { wav, durationSec } = await audio.prepareMessage(source);
    const audioFile = await saveMessageFile(services, orgId, wav);
    return { orgId, audioFile, durationSec, wordsHash: wordsHashOf(source) };
  }

  function draftOf(orgId: string, audioToken: string | undefined): Draft | null {
    const draft = audioToken ? tokens.verify(audioToken) : null;
    return draft?.orgId === orgId ? draft : null;
  }

  async function spoken(orgId: string, { text, language, audioToken }: Wanted): Promise<Content> {
    if (!text) throw invalidField('text', required);
    const previewed = draftOf(orgId, audioToken);
    const { audioFile, durationSec } =
      previewed?.wordsHash === wordsHashOf({ text, language }) ? previewed : await prepare(orgId, { text, language });
    return { source: 'text', text, audioFile, durationSec };
  }

  function recorded(orgId: string, { audioToken }: Wanted): Content {
    const draft = draftOf(orgId, audioToken);
    if (!draft) throw noRecording();
    return { source: 'recording', text: null, audioFile: draft.audioFile, durationSec: draft.durationSec };
  }

  /** Unless it is named, the source is whichever was sent. */
  const sourceOf = ({ source, text, audioToken }: Partial<Wanted>) =>
    source ?? (text ? 'text' : audioToken ? 'recording' : undefined);

  return {
    async preview({ orgId, member }: Actor, source: MessageSource): Promise<PreparedAudio> {
      await count(member.id);
      const draft = await prepare(orgId, source);
      const audioUrl = audio.previewUrl({ kind: 'file', file: draft.audioFile });
      return { audioToken: tokens.sign(draft), audioUrl, durationSec: draft.durationSec };
    },

    async newContent({ orgId, member }: Actor, wanted: Wanted): Promise<Content> {
      await count(member.id);
      return sourceOf(wanted) === 'recording' ? recorded(orgId, wanted) : spoken(orgId, wanted);
    },

    /** Null when the audio stays as it is. Saving a text whose file has gone missing speaks it again. */
    async changedContent(
      { member }: Actor,
      stored: SetupRow<'message'>,
      edit: Partial<Wanted>,
    ): Promise<Content | null> {
      await count(member.id);
      const wanted = { text: stored.text, language: stored.language, ...edit };
      if ((sourceOf(edit) ?? stored.source) === 'recording')
        return stored.source === 'recording' && !edit.audioToken ? null : recorded(stored.orgId, wanted);
      const hasSameWords = wanted.text === stored.text && wanted.language === stored.language;
      const isIntact = stored.audioFile === null || (await audio.files.exists(stored.audioFile));
      return hasSameWords && isIntact ? null : spoken(stored.orgId, wanted);
    },
  };
}
