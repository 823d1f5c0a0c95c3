import { View } from 'react-native';
import { DateField, TimeField } from '@/components/ui/date-time-field';
import { Field } from '@/components/ui/field';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useCramped } from '@/hooks/use-cramped';
import { useTexts } from '@/hooks/use-texts';
import { routeMapTexts } from '@/locales/route-map';
import { stateTexts } from '@/locales/states';
import { testCallTexts } from '@/locales/test-call';

/** Null is now. */
export type Moment = { day: string; time: string } | null;

export function MomentFields({ moment, onChange }: { moment: Moment; onChange: (moment: Moment) => void }) {
  const t = useTexts(testCallTexts);
  const states = useTexts(stateTexts);
  const map = useTexts(routeMapTexts);
  const f = useFormat();
  const cramped = useCramped();
  return (
    <>
      <Field label={t('when')}>
        <Segmented
          label={t('when')}
          options={[
            { value: false, label: map('now') },
            { value: true, label: states('otherTime') },
          ]}
          value={moment !== null}
          onChange={(other) => onChange(other ? (moment ?? { day: f.today(), time: '12:00' }) : null)}
        />
      </Field>
      {moment && (
        <>
          <View className="flex-row flex-wrap gap-3">
            <DateField
              label={states('date')}
              hint={f.weekday(new Date(moment.day).getUTCDay(), 'long')}
              value={moment.day}
              onChange={(day) => onChange({ ...moment, day })}
              className={cramped ? 'w-full' : 'min-w-40 flex-1'}
            />
            <TimeField
              label={states('time')}
              value={moment.time}
              onChange={(time) => onChange({ ...moment, time })}
              className="min-w-32 flex-1"
            />
          </View>
          <Text variant="detail">{t('statesThen')}</Text>
        </>
      )}
    </>
  );
}
