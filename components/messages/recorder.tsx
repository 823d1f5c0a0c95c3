import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import { ApiError } from '@/lib/api/api-error';
import { commonTexts } from '@/locales/common';
import { editingTexts } from '@/locales/editing';
import { messageTexts } from '@/locales/messages';
import { messageEndpoints, type PreparedAudio, type VoiceMessage } from '@shared/contracts/messages';
import { limits } from '@shared/limits';
import { LevelMeter } from './level-meter';
import { PreviewPlayer } from './preview-player';
import { useMicrophone } from './use-microphone';

interface Props {
  /** It stays until the server has accepted a new take. */
  audio: PreparedAudio | VoiceMessage | null;
  onTake: (take: PreparedAudio) => unknown;
  onBusy: (busy: boolean) => void;
  error?: string;
}

const bounds = { minutes: limits.messageSec / 60, megabytes: limits.messageBytes / 2 ** 20 };

export function Recorder({ audio, onTake, onBusy, error }: Props) {
  const t = useTexts(messageTexts);
  const common = useTexts(commonTexts);
  const editing = useTexts(editingTexts);
  const { api, device } = useServices();
  const { recorder, permission, stage, start, stop } = useMicrophone();

  const notRead = () => Promise.reject(new Error(editing('fileNotRead')));
  const upload = useMutation({
    async mutationFn({ uri, size = 0 }: { uri: string; size?: number }) {
      if (size > limits.messageBytes) throw new Error(t('tooLarge', bounds));
      const file = await device.files.read(uri).catch(notRead);
      return api.call(messageEndpoints.upload, { file });
    },
    onSuccess: (take) => onTake(take),
    // Shown in place, where it stays longer than a toast.
    onError() {},
  });
  const pick = useMutation({
    mutationFn: () => device.files.pick(['audio/*', 'video/webm']).catch(notRead),
    onSuccess: (file) => file && upload.mutate(file),
  });

  const recording = stage === 'recording';
  const waiting = stage === 'switching' || upload.isPending;
  const busy = recording || waiting;
  const tellBusy = useEffectEvent(onBusy);
  useEffect(() => tellBusy(busy), [busy]);

  function begin() {
    upload.reset();
    return start();
  }

  async function finish() {
    const uri = await stop();
    if (uri) upload.mutate({ uri });
  }

  const label = t(recording ? 'stop' : upload.isPending ? 'preparing' : audio ? 'retake' : 'record');
  const unsent = upload.error instanceof ApiError && (upload.error.status ?? 500) >= 429 ? upload.variables : undefined;

  return (
    <>
      {permission.state === 'denied' && (
        <Notice
          tone="warning"
          icon="mic-off"
          message={t('micDenied')}
          action={{ label: common('openSettings'), onPress: permission.openSettings }}
        />
      )}
      <Notice
        tone="danger"
        message={upload.error?.message ?? (stage === 'failed' && upload.isIdle ? t('micFailed') : null)}
        action={unsent && { label: common('retry'), onPress: () => upload.mutate(unsent) }}
      />
      <FieldError error={error} />
      <Card className="gap-3">
        <View className="min-h-[68px] justify-center">
          {recording ? (
            <LevelMeter recorder={recorder} onFull={finish} />
          ) : audio ? (
            <PreviewPlayer audio={audio} />
          ) : (
            <View className="items-center gap-1">
              <Text variant="display" tone="muted" tabular className="font-light">
                0:00
              </Text>
              <Text variant="caption" className="text-center">
                {t('bounds', bounds)}
              </Text>
            </View>
          )}
        </View>
        <IconButton
          caption
          size={72}
          tone="danger"
          variant={audio && !recording ? 'tinted' : 'solid'}
          icon={recording ? 'stop' : 'mic'}
          label={label}
          busy={waiting}
          disabled={permission.state === 'denied'}
          onPress={recording ? finish : begin}
          className="self-center"
        />
        <View className="-mx-3.5 -mb-2 border-t border-border pt-1.5">
          <Button
            compact
            variant="plain"
            icon="upload-file"
            label={t('pickFile')}
            disabled={recording || waiting}
            onPress={() => pick.mutate()}
          />
        </View>
      </Card>
    </>
  );
}
