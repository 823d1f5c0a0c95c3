import { Segmented } from '@/components/ui/segmented';
import { useToast } from '@/hooks/use-feedback';
import { useTexts } from '@/hooks/use-texts';
import { messageTexts } from '@/locales/messages';
import type { VoiceMessage } from '@shared/contracts/messages';

interface Props {
  value: VoiceMessage['source'];
  onChange: (source: VoiceMessage['source']) => unknown;
  /** Switching now would drop the take. */
  isRecording: boolean;
}

export function SourceSwitch({ value, onChange, isRecording }: Props) {
  const t = useTexts(messageTexts);
  const toast = useToast();
  return (
    <Segmented
      label={t('source')}
      options={[
        { value: 'text', label: t('text'), icon: 'notes' },
        { value: 'recording', label: t('recording'), icon: 'mic' },
      ]}
      value={value}
      onChange={(chosen) => (isRecording ? toast(t('stopFirst'), 'warning') : onChange(chosen))}
    />
  );
}
