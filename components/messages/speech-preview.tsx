import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field, FieldError } from '@/components/ui/field';
import { Segmented } from '@/components/ui/segmented';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import type { ApiError } from '@/lib/api/api-error';
import { messageTexts } from '@/locales/messages';
import { messageEndpoints, type PreparedAudio, type VoiceMessage } from '@shared/contracts/messages';
import { languageNames, languages, type Language } from '@shared/language';
import { PreviewPlayer } from './preview-player';

interface Words {
  text: string;
  language: Language;
}

export function SpokenLanguage(field: { value: Language | undefined; onChange: (language: Language) => unknown }) {
  const t = useTexts(messageTexts);
  const options = languages.map((value) => ({ value, label: languageNames[value] }));
  return (
    <Field label={t('language')}>
      <Segmented label={t('language')} options={options} {...field} />
    </Field>
  );
}

/** Has the server speak the words, unless they are still those of the saved message. */
export function SpeechPreview({ text, language, saved }: Words & { saved?: VoiceMessage | null }) {
  const t = useTexts(messageTexts);
  const { api } = useServices();
  const speech = useMutation<PreparedAudio, ApiError, Words>({
    mutationFn: (body) => api.call(messageEndpoints.speak, { body }),
    // Shown in place, where it stays longer than a toast.
    onError() {},
  });
  const isOfTheseWords = (other?: { text: string | null; language: Language } | null) =>
    other?.text === text && other.language === language;
  const asked = isOfTheseWords(speech.variables) ? speech : null;
  const audio = asked?.data ?? (saved?.audioUrl && isOfTheseWords(saved) ? saved : null);

  if (audio) {
    return (
      <Card>
        <PreviewPlayer audio={audio} autoPlay={audio !== saved} />
      </Card>
    );
  }
  return (
    <>
      <Button
        variant="tinted"
        icon="volume-up"
        label={t('listen')}
        busy={asked?.isPending}
        disabled={!text.trim()}
        onPress={() => speech.mutate({ text, language })}
      />
      <FieldError error={asked?.error?.fields?.text ?? asked?.error?.message} />
    </>
  );
}
