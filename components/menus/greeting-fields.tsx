import { useState } from 'react';
import { Recorder } from '@/components/messages/recorder';
import { SourceSwitch } from '@/components/messages/source-switch';
import { TargetField } from '@/components/routing/target-field';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useTexts } from '@/hooks/use-texts';
import { menuTexts } from '@/locales/menus';
import { messageTexts } from '@/locales/messages';
import { targetTexts } from '@/locales/targets';
import { GreetingText } from './greeting-text';
import { unedited } from './menu-draft';
import type { MenuForm } from './use-menu-form';

/** A menu's greeting: typed, recorded, or one of the saved messages. */
export function GreetingFields({ form, greeting }: MenuForm) {
  const t = useTexts(menuTexts);
  const messages = useTexts(messageTexts);
  const target = useTexts(targetTexts);
  const [choosing, setChoosing] = useState(false);
  const { message, source, text, written, change, revise } = greeting;
  const draft = form.values.greeting;
  const isSilent = message?.audioUrl === null && !greeting.isEdited;
  const messageError = form.errorAt('greetingMessageId') ?? (isSilent ? messages('audioMissing') : undefined);
  const rewrite = text !== null && written ? [{ label: t('write'), onPress: greeting.writeForMe }] : [];
  const choose = (messageId: string | null) => revise({ ...unedited, messageId });

  return (
    <>
      {greeting.isOutdated && (
        <Notice
          tone="warning"
          message={t('outdated')}
          action={[...rewrite, { label: t('stillRight'), onPress: () => revise({}) }]}
        />
      )}
      <SourceSwitch value={source} onChange={(chosen) => change({ source: chosen })} isRecording={draft.isRecording} />
      {text !== null && <GreetingText form={form} greeting={greeting} text={text} />}
      {source === 'recording' && (
        <>
          {written ? <Notice tone="accent" icon="record-voice-over" title={t('script')} message={written} /> : null}
          <Recorder
            audio={greeting.recording}
            onTake={(take) => revise({ take })}
            onBusy={(busy) => form.set('greeting.isRecording', busy)}
            error={form.errorAt('greeting') ?? form.errorAt('audioToken')}
          />
        </>
      )}
      {greeting.needsCopy && <Notice tone="muted" message={t('sharedGreeting')} />}
      {draft.isRecording ? null : choosing || messageError ? (
        <TargetField
          label={target('message')}
          types={['message']}
          value={draft.messageId}
          error={messageError}
          onChange={({ id }) => choose(id)}
          none={{ label: t('writtenHere'), icon: 'auto-fix-high', tone: 'accent', onChoose: () => choose(null) }}
        />
      ) : (
        <Button compact variant="plain" icon="graphic-eq" label={t('useMessage')} onPress={() => setChoosing(true)} />
      )}
    </>
  );
}
