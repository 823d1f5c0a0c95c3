import { useHoursWording } from '@/hooks/use-hours-wording';
import { AccountCard } from '@/components/settings/account-card';
import { OwnDisplayNumber } from '@/components/settings/display-number';
import { PermissionRows } from '@/components/settings/permission-rows';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Dropdown } from '@/components/ui/dropdown';
import { Field } from '@/components/ui/field';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { Segmented } from '@/components/ui/segmented';
import { SettingsRow } from '@/components/ui/settings-row';
import { Text } from '@/components/ui/text';
import { useConfirm } from '@/hooks/use-feedback';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useNavigate } from '@/hooks/use-navigate';
import { useOwnState } from '@/hooks/use-own-state';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import { useThemePreference } from '@/hooks/use-theme-preference';
import { useUpdateMe } from '@/hooks/use-update-me';
import { themes } from '@/lib/preferences/preferences';
import { commonTexts } from '@/locales/common';
import { settingsTexts } from '@/locales/settings';
import { languageNames, languages, type Language } from '@shared/language';
import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { View } from 'react-native';

function SignOutButton() {
  const t = useTexts(settingsTexts);
  const label = useTexts(commonTexts)('signOut');
  const confirm = useConfirm();
  const { session } = useServices();
  const { pending } = useOwnState();

  async function signOut() {
    const message = [t('signOutMessage'), pending && t('signOutPending')].filter(Boolean).join(' ');
    if (await confirm({ title: t('signOutTitle'), message, confirmLabel: label, destructive: true }))
      await session.signOut();
  }

  return <Button variant="tinted" tone="danger" icon="logout" label={label} onPress={signOut} className="mt-3" />;
}

export function SettingsScreen() {
  const t = useTexts(settingsTexts);
  const f = useFormat();
  const nav = useNavigate();
  const hours = useHoursWording();
  const { member, licence } = useMe();
  const [theme, setTheme] = useThemePreference();
  const { mutate: update } = useMutation({ mutationFn: useUpdateMe() });

  return (
    <Screen title={t('title')}>
      <AccountCard />
      {member.role === 'admin' && (
        <RowGroup>
          <SettingsRow
            icon="admin-panel-settings"
            tone="accent"
            title={t('admin')}
            detail={t('adminHint')}
            onPress={() => nav.open('Admin')}
          />
        </RowGroup>
      )}

      <RowGroup label={t('calls')}>
        <SettingsRow
          icon="ring-volume"
          tone="success"
          title={t('answering')}
          detail={t('answeringHint')}
          onPress={() => nav.open('Answering')}
        />
        <SettingsRow
          icon="schedule"
          title={t('workingHours')}
          detail={member.workingHours ? hours.week(member.workingHours) : t('anyHour')}
          onPress={() => nav.open('WorkingHours')}
        />
        <View className="p-3.5">
          <OwnDisplayNumber />
        </View>
      </RowGroup>

      <SectionLabel>{t('app')}</SectionLabel>
      <Card className="gap-3">
        <Dropdown<Language | null>
          label={t('language')}
          options={[
            { value: null, label: t('deviceLanguage') },
            ...languages.map((value) => ({ value, label: languageNames[value] })),
          ]}
          value={member.language}
          onChange={(language) => update({ language })}
        />
        <Field label={t('appearance')}>
          <Segmented
            label={t('appearance')}
            options={themes.map((value) => ({ value, label: t(value) }))}
            value={theme}
            onChange={setTheme}
          />
        </Field>
      </Card>

      <PermissionRows />
      <SignOutButton />
      <Text variant="caption" className="text-center">
        {[
          `Luuri ${Constants.expoConfig?.version ?? ''}`,
          licence && t('licensedUntil', { day: f.day(licence.validUntil) }),
        ]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </Screen>
  );
}
