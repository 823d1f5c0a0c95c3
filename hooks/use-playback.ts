import { startPlaying } from '@/lib/device/audio-session';
import { NavigationContext } from '@react-navigation/native';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';

export interface PlaybackOptions {
  /** Fetched only when played. */
  uri: string;
  /** Shown until the audio itself tells. */
  durationSec?: number | null;
  autoPlay?: boolean;
  onPlay?: () => unknown;
}

const speeds = [1, 1.5, 2];

export function usePlayback({ uri, durationSec: statedSec, autoPlay, onPlay }: PlaybackOptions) {
  const player = useAudioPlayer(null, { updateInterval: 200 });
  const status = useAudioPlayerStatus(player);
  const screen = useContext(NavigationContext);
  const [refused, setRefused] = useState(false);
  const [speed, setSpeed] = useState(1);
  /** Where to go once the audio has loaded. */
  const [startSec, setStartSec] = useState<number | null>(null);
  const loadedUri = useRef<string | null>(null);
  const durationSec = status.duration || statedSec || 0;
  const positionSec = startSec ?? (status.currentTime || 0);

  function play() {
    const from = status.didJustFinish || positionSec >= durationSec - 0.05 ? 0 : positionSec;
    // A signed link is renewed now and then, and the old one stops working.
    if (loadedUri.current !== uri || status.error) {
      loadedUri.current = uri;
      player.replace({ uri });
      setStartSec(from || null);
    } else if (from === 0) void player.seekTo(0);
    player.setPlaybackRate(speed, 'high');
    void startPlaying(player, 'listening').then((started) => setRefused(!started));
    onPlay?.();
  }

  useEffect(() => {
    if (startSec === null) return;
    const subscription = player.addListener('playbackStatusUpdate', ({ duration }) => {
      if (!duration) return;
      setStartSec(null);
      void player.seekTo(startSec);
    });
    return () => subscription.remove();
  }, [player, startSec]);

  const playByItself = useEffectEvent(play);
  useEffect(() => {
    const timer = autoPlay ? setTimeout(() => playByItself()) : undefined;
    return () => clearTimeout(timer);
  }, [autoPlay]);

  useEffect(() => screen?.addListener('blur', () => player.pause()), [screen, player]);

  const playing = status.playing && !status.error;
  return {
    playing,
    failed: refused || Boolean(status.error),
    positionSec,
    durationSec,
    speed,
    toggle: () => (playing ? player.pause() : play()),
    seek: (seconds: number) =>
      loadedUri.current && status.duration ? void player.seekTo(seconds) : setStartSec(seconds),
    nextSpeed() {
      const next = speeds[speeds.indexOf(speed) + 1] ?? 1;
      setSpeed(next);
      player.setPlaybackRate(next, 'high');
    },
  };
}
