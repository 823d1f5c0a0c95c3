import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/row-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { usePermission } from '@/hooks/use-permission';
import { useTexts } from '@/hooks/use-texts';
import { settingsTexts } from '@/locales/settings';

const icons = { contacts: 'contacts', microphone: 'mic', push: 'notifications' } as const;
const stateTones = { granted: 'success', denied: 'warning', undetermined: 'primary' } as const;

function PermissionRow({ kind }: { kind: keyof typeof icons }) {
  const t = useTexts(settingsTexts);
  const { state, request, openSettings } = usePermission(kind);
  const row = { icon: icons[kind], title: t(kind) };
  if (state === 'unavailable') return <SettingsRow {...row} tone="muted" detail={t(`${kind}Unavailable`)} />;
  return (
    <SettingsRow
      {...row}
      tone={stateTones[state]}
      detail={t(state === 'denied' ? `${kind}Denied` : `${kind}Use`)}
      badge={<Badge tone={stateTones[state]} label={t(state)} />}
      onPress={state === 'undetermined' ? request : openSettings}
    />
  );
}

export function PermissionRows() {
  return (
    <RowGroup label={useTexts(settingsTexts)('permissions')}>
      <PermissionRow kind="contacts" />
      <PermissionRow kind="microphone" />
      <PermissionRow kind="push" />
    </RowGroup>
  );
}
