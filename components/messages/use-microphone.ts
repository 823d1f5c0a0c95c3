import { RecordingPresets, useAudioRecorder } from 'expo-audio';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { usePermission } from '@/hooks/use-permission';
import { prepareAudioFor } from '@/lib/device/audio-session';

const speech = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, isMeteringEnabled: true };

export function useMicrophone() {
  const recorder = useAudioRecorder(speech);
  const permission = usePermission('microphone');
  const [stage, setStage] = useState<'idle' | 'switching' | 'recording' | 'failed'>('idle');

  useEffect(
    () => () => {
      // A phone releases the recorder by itself. A browser would keep the microphone open.
      if (Platform.OS === 'web' && recorder.isRecording) void recorder.stop();
      void prepareAudioFor('listening');
    },
    [recorder],
  );

  async function start() {
    setStage('switching');
    try {
      const answer = await permission.request();
      if (answer !== 'granted') return setStage(answer === 'unavailable' ? 'failed' : 'idle');
      await prepareAudioFor('recording');
      await recorder.prepareToRecordAsync();
      recorder.record();
      setStage('recording');
    } catch {
      setStage('failed');
    }
  }

  /** Gives the address of the take. */
  async function stop() {
    setStage('switching');
    try {
      await recorder.stop();
      await prepareAudioFor('listening');
      setStage('idle');
      return recorder.uri;
    } catch {
      setStage('failed');
      return null;
    }
  }

  return { recorder, permission, stage, start, stop };
}
