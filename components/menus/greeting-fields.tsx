import { useState } from 'react';
import { PreviewPlayer } from '@/components/messages/preview-player';
import { SpeechPreview, SpokenLanguage } from '@/components/messages/speech-preview';
import { TargetField } from '@/components/routing/target-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import type { Form } from '@/hooks/use-form';
import { useTexts } from '@/hooks/use-texts';
import { menuTexts } from '@/locales/menus';
import { messageTexts } from '@/locales/messages';
import { targetTexts } from '@/locales/targets';
import type { Language } from '@shared/language';
import { keysOf } from '@shared/routing/greeting';
import type { GreetingDraft, MenuDraft } from './menu-draft';
import type { Greeting } from './use-greeting';

export function GreetingFields({ form, greeting }: { form: Form<MenuDraft>; greeting: Greeting }) {
  const t = useTexts(menuTexts);
  const messages = useTexts(messageTexts);
  const target = useTexts(targetTexts);
  const [choosing, setChoosing] = useState(false);
  /** What the written greeting replaced, so that one tap loses nobody's own words. */
  const [replaced, setReplaced] = useState<GreetingDraft | null>(null);
  const { message, text, language, writtenIn } = greeting;
  const draft = form.values.greeting;
  const isWritten = text === writtenIn(language);
  const messageError = form.errorAt('greetingMessageId');

  /** Whoever changes the greeting has the present keys before them. */
  const revise = (change: Partial<GreetingDraft>) =>
    form.set('greeting', {
      ...draft,
      keys: keysOf(form.values.options),
      basedOn: greeting.isEdited ? draft.basedOn : message?.version,
      ...change,
    });
  const choose = (messageId: string | null) => revise({ messageId, text: null, language: null });
  const write = (next: Language) => revise({ language: next, text: draft.messageId && writtenIn(next) });

  return (
    <>
      {greeting.isOutdated && (
        <Notice tone="warning" message={t('outdated')} action={{ label: t('stillRight'), onPress: () => revise({}) }} />
      )}
      {text !== null && (
        <>
          <TextField
            multiline
            label={messages('content')}
            placeholder={menuTexts[language]('greetingPlaceholder')}
            hint={
              greeting.followsKeys
                ? t('followsKeys')
                : greeting.isShared && greeting.isEdited
                  ? t('sharedGreeting')
                  : undefined
            }
            value={text}
            onChange={(typed) => revise({ text: typed })}
            error={form.errorAt('greeting') ?? form.errorAt('text')}
            inputClassName="min-h-36"
          />
          {!isWritten && form.values.options.length > 0 && (
            <Button
              variant="tinted"
              tone="accent"
              icon="auto-fix-high"
              label={t('write')}
              onPress={() => {
                setReplaced({ ...draft, text, language });
                write(language);
              }}
            />
          )}
          {isWritten && replaced?.messageId === draft.messageId && (
            <Button
              variant="tinted"
              tone="muted"
              icon="undo"
              label={t('restore')}
              onPress={() => form.set('greeting', replaced)}
            />
          )}
          <SpokenLanguage
            value={language}
            onChange={(next) => (isWritten ? write(next) : form.set('greeting.language', next))}
          />
          <SpeechPreview text={text} language={language} saved={message} />
        </>
      )}
      {choosing || text === null || messageError ? (
        <TargetField
          label={target('message')}
          types={['message']}
          value={draft.messageId}
          error={messageError ?? (message?.audioUrl === null ? messages('audioMissing') : undefined)}
          onChange={({ id }) => choose(id)}
          none={{ label: t('writtenHere'), icon: 'auto-fix-high', tone: 'accent', onChoose: () => choose(null) }}
        />
      ) : (
        <Button compact variant="plain" icon="mic" label={t('useMessage')} onPress={() => setChoosing(true)} />
      )}
      {text === null && message?.audioUrl && (
        <Card>
          <PreviewPlayer audio={message} />
        </Card>
      )}
    </>
  );
}
