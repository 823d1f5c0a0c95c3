import { View } from 'react-native';
import { AttentionList } from '@/components/admin/attention-list';
import { FirstSteps } from '@/components/admin/first-steps';
import { Launcher } from '@/components/admin/launcher';
import { LineStatus } from '@/components/admin/line-status';
import { LiveFigures } from '@/components/admin/live-figures';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { SettingsRow } from '@/components/ui/settings-row';
import { useMe } from '@/hooks/use-me';
import { useNavigate } from '@/hooks/use-navigate';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { adminTexts } from '@/locales/admin';
import { numberTexts } from '@/locales/numbers';

export default function AdminScreen() {
  const t = useTexts(adminTexts);
  const testCall = useTexts(numberTexts)('testCall');
  const navigate = useNavigate();
  const wide = useWide();
  const column = wide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <Screen wide={wide} title={t('title')} subtitle={useMe().organisation.name} onBack={navigate.back}>
      <View className={wide ? 'flex-row items-start gap-6' : 'gap-3'}>
        <View className={column}>
          <LineStatus />
          <QueryView query={useResourceList('numbers')} markStale>
            {(numbers) =>
              numbers.length === 0 ? (
                <FirstSteps />
              ) : (
                <>
                  <LiveFigures />
                  <RowGroup>
                    <SettingsRow
                      icon="play-arrow"
                      tone="success"
                      title={testCall}
                      detail={t('testCallHint')}
                      onPress={() => navigate.open('TestCall')}
                    />
                  </RowGroup>
                  <AttentionList />
                </>
              )
            }
          </QueryView>
        </View>
        <View className={column}>
          <SectionLabel>{t('setUp')}</SectionLabel>
          <Launcher />
        </View>
      </View>
    </Screen>
  );
}
