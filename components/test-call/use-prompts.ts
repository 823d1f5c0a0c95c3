import { useNavigation } from '@react-navigation/native';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useCallback, useEffect, useRef } from 'react';

/** Plays sounds one after another. New ones cut off the old, as a key cuts off a greeting. */
export function usePrompts() {
  const player = useAudioPlayer(null);
  const screen = useNavigation();
  const waiting = useRef<string[]>([]);

  const play = useCallback(
    ([uri, ...rest]: string[]) => {
      waiting.current = rest;
      if (!uri) return player.pause();
      void setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
      player.replace({ uri });
      player.play();
    },
    [player],
  );

  useEffect(() => {
    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
      if (didJustFinish && waiting.current.length > 0) play(waiting.current);
    });
    return () => subscription.remove();
  }, [player, play]);

  useEffect(() => screen.addListener('blur', () => play([])), [screen, play]);

  return play;
}
