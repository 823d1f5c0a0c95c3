import { MissingChoices } from '@/components/routing/missing-choices';
import { useTargets } from '@/components/routing/use-targets';
import { Dropdown } from '@/components/ui/dropdown';
import { useTexts } from '@/hooks/use-texts';
import { settingsTexts } from '@/locales/settings';

interface FormWithFallback {
  values: { fallbackTargetId?: string | null };
  set(name: 'fallbackTargetType' | 'fallbackTargetId', value: string | null): void;
  errorAt(name: string): string | undefined;
}

const types = ['group', 'member'] as const;

export function FallbackField({ memberId, form }: { memberId: string; form: FormWithFallback }) {
  const t = useTexts(settingsTexts);
  const targets = useTargets(types);
  return (
    <>
      <Dropdown<string | null>
        label={t('fallback')}
        hint={t('fallbackHint')}
        options={[
          { value: null, label: t('voicemail'), icon: 'voicemail', tone: 'warning' },
          ...targets.options.filter(({ id }) => id !== memberId),
        ]}
        value={form.values.fallbackTargetId}
        placeholder={targets.unnamed}
        error={form.errorAt('fallbackTargetId')}
        onChange={(id) => {
          form.set('fallbackTargetType', targets.find(id)?.type ?? null);
          form.set('fallbackTargetId', id);
        }}
      />
      <MissingChoices query={targets.query} />
    </>
  );
}
