import { View } from 'react-native';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { Spinner } from './spinner';

export function Loading() {
  const t = useTexts(commonTexts);
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="grow items-center justify-center p-10">
      <Spinner large />
    </View>
  );
}
