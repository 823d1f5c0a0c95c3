import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { CallDetail } from '@/components/call-detail/call-detail';
import { CallBackList } from '@/components/log/call-back-list';
import { FilteredLog } from '@/components/log/filtered-log';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Screen } from '@/components/ui/screen';
import { SplitView } from '@/components/ui/split-view';
import { useCallBackCount } from '@/hooks/use-call-backs';
import { useLargeText } from '@/hooks/use-large-text';
import { useListDetail } from '@/hooks/use-list-detail';
import { useParams } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import type { TabParams } from '@/lib/navigation/routes';
import { callBackTexts, logTexts } from '@/locales/log';

export function LogScreen() {
  const t = useTexts(logTexts);
  const callBacks = useTexts(callBackTexts);
  const params = useParams('Log') ?? {};
  const { setParams } = useNavigation<NavigationProp<TabParams, 'Log'>>();
  const { selectedId, open, close } = useListDetail('CallDetail');
  const owed = useCallBackCount();
  const showsCallBacks = params.view === 'call-backs';
  // With large text they would leave the title no room.
  const viewsBelow = useLargeText();

  const views = (
    <>
      <Chip label={t('all')} selected={!showsCallBacks} onPress={() => setParams({ view: undefined })} />
      <Chip
        label={owed ? `${callBacks('title')} · ${owed}` : callBacks('title')}
        selected={showsCallBacks}
        onPress={() => setParams({ view: 'call-backs' })}
      />
    </>
  );

  return (
    <SplitView
      icon="history"
      hint={t('chooseCall')}
      detail={selectedId && <CallDetail key={selectedId} id={selectedId} onOpen={open} onClose={close} />}
      list={
        <Screen title={t('title')} actions={!viewsBelow && views} scroll={false}>
          {viewsBelow && (
            <ChipRow scroll className="px-4 pt-2">
              {views}
            </ChipRow>
          )}
          {showsCallBacks ? (
            <CallBackList selectedId={selectedId} onOpen={open} />
          ) : (
            <FilteredLog params={params} onChange={setParams} selectedId={selectedId} onOpen={open} />
          )}
        </Screen>
      }
    />
  );
}
