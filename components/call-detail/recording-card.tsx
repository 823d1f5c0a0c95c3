import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { AudioPlayer } from '@/components/ui/audio-player';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { useCallerName } from '@/hooks/use-caller-name';
import { useConfirm } from '@/hooks/use-feedback';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import { callDetailTexts } from '@/locales/call-detail';
import { commonTexts } from '@/locales/common';
import type { CallRecord } from '@shared/contracts/call-records';
import { recordingEndpoints, type Recording } from '@shared/contracts/recordings';

export function RecordingCard({
  call,
  recording: { id, kind, url, durationSec },
}: {
  call: CallRecord;
  recording: Recording;
}) {
  const t = useTexts(callDetailTexts);
  const common = useTexts(commonTexts);
  const f = useFormat();
  const confirm = useConfirm();
  const { api, device } = useServices();
  const { name } = useCallerName()(call);
  const isAdmin = useMe().member.role === 'admin';

  const deleting = useMutation({ mutationFn: () => api.call(recordingEndpoints.remove, { id }) });
  const exporting = useMutation({
    async mutationFn() {
      const file = await api.call(recordingEndpoints.export, { id });
      await device.files.shareUrl({ url: file.url, name: file.fileName, mimeType: 'audio/mp4' });
    },
  });

  async function askAndDelete() {
    const message = t('deleteMessage', { name, when: f.dateTime(call.startedAt) });
    if (await confirm({ title: t(`delete_${kind}`), message, confirmLabel: common('delete'), destructive: true }))
      deleting.mutate();
  }

  return (
    <RowGroup label={t(kind)}>
      <View className="p-3.5">
        <AudioPlayer uri={url} label={t(kind)} durationSec={durationSec} />
      </View>
      {isAdmin && (
        <View className="flex-row">
          <Button
            compact
            variant="plain"
            icon="file-download"
            label={t('export')}
            busy={exporting.isPending}
            onPress={() => exporting.mutate()}
            className="flex-1"
          />
          <Button
            compact
            variant="plain"
            tone="danger"
            icon="delete-outline"
            label={common('delete')}
            busy={deleting.isPending}
            onPress={askAndDelete}
            className="flex-1"
          />
        </View>
      )}
    </RowGroup>
  );
}
