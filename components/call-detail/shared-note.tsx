import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useToast } from '@/hooks/use-feedback';
import { useScreenForm } from '@/hooks/use-screen-form';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import { callKey } from '@/lib/log/queries';
import { callDetailTexts } from '@/locales/call-detail';
import { commonTexts } from '@/locales/common';
import { logEndpoints, type CallDetail } from '@shared/contracts/call-records';

export function SharedNote({ call: { id, note } }: { call: CallDetail }) {
  const t = useTexts(callDetailTexts);
  const common = useTexts(commonTexts);
  const toast = useToast();
  const { api, queryClient } = useServices();
  /** The note as it stood when the typing began. */
  const [replaces, setReplaces] = useState(note);

  const form = useScreenForm({
    schema: logEndpoints.setNote.body,
    values: { note: note ?? '' },
    // A note has no version of its own. The form leaves this one out once the writer agrees to save over a colleague.
    version: 1,
    async submit({ version, ...body }) {
      const saved = await api.call(logEndpoints.setNote, { id, body: version ? { ...body, replaces } : body });
      setReplaces(saved.note);
      queryClient.setQueryData<CallDetail>(callKey(id), (call) => call && { ...call, note: saved.note });
    },
    onSaved: () => toast(common('saved')),
  });

  const showStored = useEffectEvent(() => form.isDirty() || form.reset());
  useEffect(() => void showStored(), [note]);

  function type(text: string) {
    if (!form.dirty) setReplaces(note);
    form.set('note', text);
  }

  // Most notes are a line or two, and the timeline under them should stay in view.
  const isLong = /\n|.{70}/.test(form.values.note ?? '');

  return (
    <Card className="gap-2.5">
      <TextField
        multiline
        label={t('note')}
        placeholder={t('notePlaceholder')}
        {...form.field('note')}
        onChange={type}
        inputClassName={isLong ? undefined : 'web:h-[68px] min-h-[68px]'}
      />
      {form.dirty && !form.saving && note !== replaces && (
        <Notice tone="warning" title={t('noteChanged')} message={note} />
      )}
      <Notice tone="danger" message={form.errorAt('note') ? null : form.failure} />
      {form.dirty && (
        <View className="flex-row justify-end gap-2">
          <Button compact variant="plain" label={common('cancel')} onPress={() => form.leave(() => {})} />
          <Button compact label={t('saveNote')} busy={form.saving} onPress={form.save} />
        </View>
      )}
    </Card>
  );
}
