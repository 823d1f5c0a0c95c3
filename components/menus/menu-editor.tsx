import { RouteButtons } from '@/components/numbers/route-buttons';
import { EditorFrame } from '@/components/routing/editor-frame';
import type { EditorProps } from '@/components/routing/editor-page';
import { TargetField, targetFieldOf } from '@/components/routing/target-field';
import { useTargets } from '@/components/routing/use-targets';
import { WaitingEditor } from '@/components/routing/waiting-editor';
import { SectionLabel } from '@/components/ui/section-label';
import { Stepper } from '@/components/ui/stepper';
import { TextField } from '@/components/ui/text-field';
import { useFormat } from '@/hooks/use-format';
import { useRemoveResource } from '@/hooks/use-remove-resource';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { menuTexts } from '@/locales/menus';
import { targetTexts } from '@/locales/targets';
import { GreetingFields } from './greeting-fields';
import { MenuKeypad } from './menu-keypad';
import { MenuUsage } from './menu-usage';
import { UnreachedNotice } from './unreached-notice';
import { useMenuForm } from './use-menu-form';

/** It waits for the targets, since the greeting is written from their names. */
export function MenuEditor(props: EditorProps<'menus'>) {
  const target = useTexts(targetTexts);
  const title = props.record?.name ?? target('new_menu');
  const { query } = useTargets();
  if (!query.data) return <WaitingEditor query={query} title={title} onClose={props.onClose} />;
  return <LoadedMenuEditor {...props} title={title} />;
}

function LoadedMenuEditor({ record, title, onSaved, onClose }: EditorProps<'menus'> & { title: string }) {
  const t = useTexts(menuTexts);
  const common = useTexts(commonTexts);
  const f = useFormat();
  const remove = useRemoveResource('menus');
  const { form, greeting } = useMenuForm({ record, onSaved });

  return (
    <EditorFrame form={form} title={title} onClose={onClose} onDelete={record && (() => remove(record))}>
      {record && <RouteButtons type="menu" id={record.id} unsaved={form.dirty} />}
      {record && <UnreachedNotice menuId={record.id} />}
      <TextField label={common('name')} placeholder={t('namePlaceholder')} {...form.field('name')} />

      <SectionLabel>{t('keys')}</SectionLabel>
      <MenuKeypad
        menuId={record?.id}
        isFaulty={(index) => Boolean(form.errorAt(`options.${index}`))}
        {...form.field('options')}
      />

      <SectionLabel>{t('greeting')}</SectionLabel>
      <GreetingFields form={form} greeting={greeting} />

      <SectionLabel>{t('noKey')}</SectionLabel>
      <Stepper label={t('timeout')} min={3} max={15} format={f.duration} {...form.field('timeoutSec')} />
      <TargetField label={t('timeoutTarget')} exceptId={record?.id} {...targetFieldOf(form, 'timeout')} />

      <SectionLabel>{t('wrongKey')}</SectionLabel>
      <Stepper
        label={t('retries')}
        min={1}
        max={3}
        format={(count) => t('times', { count })}
        {...form.field('maxRetries')}
      />
      <TargetField label={t('invalidTarget')} exceptId={record?.id} {...targetFieldOf(form, 'invalid')} />

      {record && <MenuUsage menu={record} />}
    </EditorFrame>
  );
}
