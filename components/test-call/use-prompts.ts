import { useNavigation } from '@react-navigation/native';
import { useAudioPlayer } from 'expo-audio';
import { useCallback, useEffect, useRef } from 'react';
import { startPlaying } from '@/lib/device/audio-session';

/** Plays sounds one after another. New ones cut off the old, as a key cuts off a greeting. */
export function usePrompts() {
  const player = useAudioPlayer(null);
  const screen = useNavigation();
  const queue = useRef({ uris: [] as string[], loading: false, cutOff: false });

  const play = useCallback(
    (uris: string[]) => {
      // A browser reports an error for a sound that is stopped while it loads, so that one is let load first.
      if (queue.current.loading) return void Object.assign(queue.current, { uris, cutOff: true });
      const [uri, ...rest] = uris;
      queue.current = { uris: rest, loading: Boolean(uri), cutOff: false };
      player.pause();
      if (!uri) return;
      player.replace({ uri });
      void startPlaying(player, 'listening');
    },
    [player],
  );

  useEffect(() => {
    const subscription = player.addListener('playbackStatusUpdate', ({ duration, error, didJustFinish }) => {
      if (!duration && !error) return;
      queue.current.loading = false;
      const { uris, cutOff } = queue.current;
      if (cutOff || ((didJustFinish || error) && uris.length > 0)) play(uris);
    });
    return () => subscription.remove();
  }, [player, play]);

  useEffect(() => screen.addListener('blur', () => play([])), [screen, play]);

  return play;
}
