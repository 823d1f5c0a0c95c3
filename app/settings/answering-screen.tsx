import { EditorFrame } from '@/components/routing/editor-frame';
import { FallbackField } from '@/components/settings/fallback-field';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useMe } from '@/hooks/use-me';
import { useOwnSettingsForm } from '@/hooks/use-own-settings-form';
import { useTexts } from '@/hooks/use-texts';
import { settingsTexts } from '@/locales/settings';

export default function AnsweringScreen() {
  const t = useTexts(settingsTexts);
  const { id, connectOnPickup, fallbackTargetType, fallbackTargetId } = useMe().member;
  const { form, close } = useOwnSettingsForm({ connectOnPickup, fallbackTargetType, fallbackTargetId });
  return (
    <EditorFrame form={form} title={t('answering')} onClose={close}>
      <RowGroup>
        <SwitchRow title={t('connectOnPickup')} detail={t('connectHint')} {...form.field('connectOnPickup')} />
      </RowGroup>
      {form.values.connectOnPickup && <Notice tone="warning" message={t('connectWarning')} />}
      <FallbackField memberId={id} form={form} />
    </EditorFrame>
  );
}
