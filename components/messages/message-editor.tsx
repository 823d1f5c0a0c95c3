import { z } from 'zod';
import { EditorFrame } from '@/components/routing/editor-frame';
import type { EditorProps } from '@/components/routing/editor-page';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { SectionLabel } from '@/components/ui/section-label';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useRemoveResource } from '@/hooks/use-remove-resource';
import { useSaveResource } from '@/hooks/use-resource';
import { useScreenForm } from '@/hooks/use-screen-form';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { messageTexts } from '@/locales/messages';
import { targetTexts } from '@/locales/targets';
import { messageEndpoints, type PreparedAudio, type VoiceMessage } from '@shared/contracts/messages';
import { limits } from '@shared/limits';
import { Recorder } from './recorder';
import { SourceSwitch } from './source-switch';
import { SpeechPreview, SpokenLanguage } from './speech-preview';

interface Draft extends Pick<VoiceMessage, 'name' | 'source' | 'language' | 'takesVoicemail'> {
  text: string;
  take: PreparedAudio | null;
  /** Part of the draft, so that leaving in the middle of a take asks first. */
  isRecording: boolean;
}

const { body } = messageEndpoints.create;

/** The draft keeps both the text and the take, and only the chosen one is sent. */
const schema = z
  .custom<Draft>()
  .transform(({ text, take, ...rest }): z.input<typeof body> =>
    rest.source === 'text' ? { ...rest, text } : { ...rest, audioToken: take?.audioToken },
  )
  .pipe(body);

export function MessageEditor({ record, onSaved, onClose }: EditorProps<'messages'>) {
  const t = useTexts(messageTexts);
  const common = useTexts(commonTexts);
  const target = useTexts(targetTexts);
  const f = useFormat();
  const { organisation } = useMe();
  const remove = useRemoveResource('messages');
  const savedRecording = record?.source === 'recording' && record.audioUrl ? record : null;
  const form = useScreenForm({
    schema,
    // Starting or stopping the recorder is what clears these.
    problemsOf: ({ source, take, isRecording }) => ({
      isRecording: isRecording
        ? t('stopFirst')
        : source === 'recording' && !take && !savedRecording && t('recordFirst'),
    }),
    values: {
      name: record?.name ?? '',
      source: record?.source ?? 'text',
      text: record?.text ?? '',
      language: record?.language ?? organisation.language,
      takesVoicemail: record?.takesVoicemail ?? true,
      take: null,
      isRecording: false,
    },
    version: record?.version,
    submit: useSaveResource('messages', record?.id),
    onSaved,
  });
  const { source, text, language, take, takesVoicemail, isRecording } = form.values;

  return (
    <EditorFrame
      form={form}
      title={record?.name ?? target('new_message')}
      onClose={onClose}
      onDelete={record && (() => remove(record))}
    >
      {record?.audioUrl === null && (
        <Notice tone="warning" title={t('audioMissing')} message={t(`missing_${record.source}`)} />
      )}
      <TextField label={common('name')} placeholder={t('namePlaceholder')} {...form.field('name')} />

      <SectionLabel>{t('content')}</SectionLabel>
      <SourceSwitch {...form.field('source')} isRecording={isRecording} />
      {source === 'text' ? (
        <>
          <TextField
            multiline
            label={t('words')}
            placeholder={messageTexts[language]('wordsPlaceholder')}
            hint={`${f.number(text.length)} / ${f.number(limits.messageTextLength)}`}
            inputClassName="min-h-36"
            {...form.field('text')}
          />
          <SpokenLanguage {...form.field('language')} />
          <SpeechPreview text={text} language={language} saved={record} />
        </>
      ) : (
        <Recorder
          audio={take ?? savedRecording}
          onTake={(next) => form.set('take', next)}
          onBusy={(busy) => form.set('isRecording', busy)}
          error={form.errorAt('isRecording') ?? form.errorAt('audioToken')}
        />
      )}

      <RowGroup label={t('afterwards')}>
        <SwitchRow
          icon="voicemail"
          title={t('takesVoicemail')}
          detail={t(takesVoicemail ? 'voicemailOn' : 'voicemailOff')}
          {...form.field('takesVoicemail')}
        />
      </RowGroup>
    </EditorFrame>
  );
}
