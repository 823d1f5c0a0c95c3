import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { RowGroup } from '@/components/ui/row-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { useMe } from '@/hooks/use-me';
import { useNavigate } from '@/hooks/use-navigate';
import { useResourceList } from '@/hooks/use-resource';
import { useLanguage, useTexts } from '@/hooks/use-texts';
import { newId } from '@/lib/navigation/routes';
import { adminTexts } from '@/locales/admin';
import { auditValueTexts } from '@/locales/audit';
import { commonTexts } from '@/locales/common';
import { numberTexts } from '@/locales/numbers';

/** What an organisation without numbers sees. */
export function FirstSteps() {
  const t = useTexts(adminTexts);
  const common = useTexts(commonTexts);
  const numbers = useTexts(numberTexts);
  const nav = useNavigate();
  const { member, organisation } = useMe();
  const language = useLanguage();
  const members = useResourceList('members').data ?? [];
  const groups = useResourceList('groups').data ?? [];
  const create = (page: 'Number' | 'Member' | 'Group') => () => nav.open(page, { id: newId });
  const steps = [
    { name: 'ownMobile', icon: 'smartphone', open: () => nav.open('Profile'), done: member.mobileNumber !== null },
    { name: 'colleagues', icon: 'person-add', open: create('Member'), done: members.length > 1 },
    { name: 'firstGroup', icon: 'groups', open: create('Group'), done: groups.length > 0 },
  ] as const;

  return (
    <>
      <Card className="p-0">
        <EmptyState
          icon="add-call"
          message={t('firstNumberHint')}
          action={{ label: numbers('addFirst'), onPress: create('Number') }}
        />
      </Card>
      <RowGroup label={t('checklist')}>
        {organisation.language !== language && (
          <SettingsRow
            icon="translate"
            title={t('promptLanguage')}
            detail={t('promptLanguageHint', { language: auditValueTexts[language](organisation.language) })}
            onPress={() => nav.open('Organisation')}
          />
        )}
        {steps.map(({ name, icon, open, done }) => (
          <SettingsRow
            key={name}
            icon={done ? 'check' : icon}
            tone={done ? 'success' : 'primary'}
            title={t(name)}
            detail={done ? common('done') : t(`${name}Hint`)}
            onPress={open}
          />
        ))}
      </RowGroup>
    </>
  );
}
