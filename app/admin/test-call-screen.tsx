import { useState } from 'react';
import { View } from 'react-native';
import { targetLooks } from '@/components/routing/target-looks';
import { useRoutes } from '@/components/routing/use-routes';
import { CallerControls } from '@/components/test-call/caller-controls';
import { Transcript } from '@/components/test-call/transcript';
import { useTestCall } from '@/components/test-call/use-test-call';
import { Button } from '@/components/ui/button';
import { DateField, TimeField } from '@/components/ui/date-time-field';
import { Dropdown } from '@/components/ui/dropdown';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useNavigate, useParams } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { newId } from '@/lib/navigation/routes';
import { numberTexts } from '@/locales/numbers';
import { routeMapTexts } from '@/locales/route-map';
import { stateTexts } from '@/locales/states';
import { targetTexts } from '@/locales/targets';
import { testCallTexts } from '@/locales/test-call';

export default function TestCallScreen() {
  const t = useTexts(testCallTexts);
  const numbers = useTexts(numberTexts);
  const target = useTexts(targetTexts);
  const states = useTexts(stateTexts);
  const map = useTexts(routeMapTexts);
  const f = useFormat();
  const navigate = useNavigate();
  const params = useParams('TestCall');
  const query = useRoutes();
  const test = useTestCall();
  const [startId, setStartId] = useState(params?.numberId ?? params?.menuId);
  /** Null is now. */
  const [moment, setMoment] = useState<{ day: string; time: string } | null>(null);

  const starts = [
    ...Array.from(
      query.data?.numbers.values() ?? [],
      ({ id, label, e164 }) =>
        ({
          type: 'number',
          value: id,
          label: label || f.phone(e164),
          detail: label ? f.phone(e164) : map('number'),
          icon: 'call',
          tone: 'primary',
        }) as const,
    ),
    ...Array.from(
      query.data?.menus.values() ?? [],
      ({ id, name }) =>
        ({ type: 'menu', value: id, label: name, detail: target('menu'), ...targetLooks.menu }) as const,
    ),
  ];
  const chosen = starts.find(({ value }) => value === startId) ?? starts[0];
  const at = moment ? f.instant(moment.day, moment.time) : undefined;
  const header = { title: numbers('testCall'), onBack: navigate.back };

  if (test.call) {
    return (
      <Screen
        {...header}
        subtitle={[chosen?.label, at ? f.when(at) : map('now')].join(' · ')}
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
      <Field label={t('when')}>
        <Segmented
          label={t('when')}
          options={[
            { value: false, label: map('now') },
            { value: true, label: states('otherTime') },
          ]}
          value={moment !== null}
          onChange={(other) => setMoment(other ? (moment ?? { day: f.today(), time: '12:00' }) : null)}
        />
      </Field>
      {moment && (
        <>
          <View className="flex-row flex-wrap gap-3">
            <DateField
              label={states('date')}
              hint={f.weekday(new Date(moment.day).getUTCDay(), 'long')}
              value={moment.day}
              onChange={(day) => setMoment({ ...moment, day })}
              className="min-w-40 flex-1"
            />
            <TimeField
              label={states('time')}
              value={moment.time}
              onChange={(time) => setMoment({ ...moment, time })}
              className="min-w-32 flex-1"
            />
          </View>
          <Text variant="detail">{t('statesThen')}</Text>
        </>
      )}
    </>
  );
  const addNumber = {
    label: numbers('addFirst'),
    icon: 'add',
    onPress: () => navigate.open('Number', { id: newId }),
  } as const;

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
