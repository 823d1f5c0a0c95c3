import { SpeechPreview, SpokenLanguage } from '@/components/messages/speech-preview';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useTexts } from '@/hooks/use-texts';
import { menuTexts } from '@/locales/menus';
import { messageTexts } from '@/locales/messages';
import type { MenuForm } from './use-menu-form';

export function GreetingText({ form, greeting, text }: MenuForm & { text: string }) {
  const t = useTexts(menuTexts);
  const messages = useTexts(messageTexts);
  const { message, language, isWritten, change, write, writeForMe, restore } = greeting;

  return (
    <>
      <TextField
        multiline
        label={messages('content')}
        placeholder={menuTexts[language]('greetingPlaceholder')}
        hint={greeting.followsKeys ? t('followsKeys') : undefined}
        {...form.field('greeting.text')}
        value={text}
        onChange={greeting.type}
        error={form.errorAt('greeting') ?? form.errorAt('text')}
        inputClassName="min-h-36"
      />
      {!isWritten && !greeting.isOutdated && form.values.options.length > 0 && (
        <Button variant="tinted" tone="accent" icon="auto-fix-high" label={t('write')} onPress={writeForMe} />
      )}
      {restore && <Button variant="tinted" tone="muted" icon="undo" label={t('restore')} onPress={restore} />}
      <SpokenLanguage value={language} onChange={(next) => (isWritten ? write(next) : change({ language: next }))} />
      <SpeechPreview text={text} language={language} saved={message} />
    </>
  );
}
