import { useState } from 'react';
import { SpeechPreview, SpokenLanguage } from '@/components/messages/speech-preview';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useTexts } from '@/hooks/use-texts';
import { openingOf } from '@/lib/admin/greeting-opening';
import { menuTexts } from '@/locales/menus';
import { messageTexts } from '@/locales/messages';
import type { Language } from '@shared/language';
import type { GreetingDraft } from './menu-draft';
import type { MenuForm } from './use-menu-form';

export function GreetingText({ form, greeting, text }: MenuForm & { text: string }) {
  const t = useTexts(menuTexts);
  const messages = useTexts(messageTexts);
  /** What the written greeting replaced, so that one tap loses nobody's own words. */
  const [replaced, setReplaced] = useState<GreetingDraft | null>(null);
  const { message, language, writtenIn, change, revise } = greeting;
  const draft = form.values.greeting;
  const opening = openingOf(text);
  const isWritten = text.replace(opening, '').trim() === writtenIn(language);

  function write(next: Language) {
    const followsKeys = !opening && !draft.messageId;
    revise({ language: next, text: followsKeys ? null : `${opening}\n${writtenIn(next)}`.trim() });
  }

  function writeForMe() {
    setReplaced({ ...draft, text, language });
    write(language);
  }

  return (
    <>
      <TextField
        multiline
        label={messages('content')}
        placeholder={menuTexts[language]('greetingPlaceholder')}
        hint={greeting.followsKeys ? t('followsKeys') : undefined}
        {...form.field('greeting.text')}
        value={text}
        onChange={(typed) => revise({ text: typed })}
        error={form.errorAt('greeting') ?? form.errorAt('text')}
        inputClassName="min-h-36"
      />
      {!isWritten && form.values.options.length > 0 && (
        <Button variant="tinted" tone="accent" icon="auto-fix-high" label={t('write')} onPress={writeForMe} />
      )}
      {isWritten && replaced?.messageId === draft.messageId && (
        <Button variant="tinted" tone="muted" icon="undo" label={t('restore')} onPress={() => change(replaced)} />
      )}
      <SpokenLanguage value={language} onChange={(next) => (isWritten ? write(next) : change({ language: next }))} />
      <SpeechPreview text={text} language={language} saved={message} />
    </>
  );
}
