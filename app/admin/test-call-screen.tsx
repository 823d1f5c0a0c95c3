import { useState } from 'react';
import { useRoutes } from '@/components/routing/use-routes';
import { CallerControls } from '@/components/test-call/caller-controls';
import { MomentFields, type Moment } from '@/components/test-call/moment-fields';
import { Transcript } from '@/components/test-call/transcript';
import { useStarts } from '@/components/test-call/use-starts';
import { useTestCall } from '@/components/test-call/use-test-call';
import { Button } from '@/components/ui/button';
import { Dropdown } from '@/components/ui/dropdown';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useFormat } from '@/hooks/use-format';
import { useNavigate, useParams } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { newId } from '@/lib/navigation/routes';
import { numberTexts } from '@/locales/numbers';
import { routeMapTexts } from '@/locales/route-map';
import { testCallTexts } from '@/locales/test-call';

export default function TestCallScreen() {
  const t = useTexts(testCallTexts);
  const numbers = useTexts(numberTexts);
  const map = useTexts(routeMapTexts);
  const f = useFormat();
  const navigate = useNavigate();
  const params = useParams('TestCall');
  const query = useRoutes();
  const test = useTestCall();
  const [startId, setStartId] = useState(params?.numberId ?? params?.menuId);
  const [moment, setMoment] = useState<Moment>(null);

  const starts = useStarts(query.data);
  const chosen = starts.find(({ value }) => value === startId) ?? starts[0];
  const at = moment ? f.instant(moment.day, moment.time) : undefined;
  const header = { title: numbers('testCall'), onBack: navigate.back };

  if (test.call) {
    return (
      <Screen
        {...header}
        subtitle={[at ? f.when(at) : map('now'), chosen?.label].join(' · ')}
        scroll={false}
        actions={
          <IconButton
            icon={test.muted ? 'volume-off' : 'volume-up'}
            label={t(test.muted ? 'soundOn' : 'soundOff')}
            onPress={test.toggleSound}
          />
        }
        footer={<CallerControls {...test} />}
      >
        <Transcript steps={test.call.steps} />
      </Screen>
    );
  }

  const choices = (
    <>
      <Notice icon="headset" message={t('intro')} />
      <Dropdown label={t('callTo')} options={starts} value={chosen?.value} onChange={setStartId} />
      <MomentFields moment={moment} onChange={setMoment} />
    </>
  );
  const addNumber = { label: numbers('addFirst'), onPress: () => navigate.open('Number', { id: newId }) };

  return (
    <Screen
      {...header}
      subtitle={t('harmless')}
      footer={
        chosen && (
          <Button
            tone="success"
            icon="call"
            label={t('call')}
            busy={test.busy}
            onPress={() => test.start({ startType: chosen.type, startId: chosen.value, at })}
          />
        )
      }
    >
      <QueryView query={query}>
        {() =>
          chosen ? (
            choices
          ) : (
            <EmptyState icon="call" title={t('nothingTitle')} message={t('nothingMessage')} action={addNumber} />
          )
        }
      </QueryView>
    </Screen>
  );
}
