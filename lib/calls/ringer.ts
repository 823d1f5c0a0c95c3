import ringSound from '@/assets/sounds/ring.wav';
import { startPlaying } from '@/lib/device/audio-session';
import { Asset } from 'expo-asset';
import { createAudioPlayer } from 'expo-audio';
import { Platform, Vibration } from 'react-native';

const pattern = [0, 700, 1800];

function ringPhone() {
  const player = createAudioPlayer(ringSound);
  player.loop = true;
  void startPlaying(player, 'ringing');
  Vibration.vibrate(pattern, true);
  return () => {
    Vibration.cancel();
    player.pause();
    player.release();
  };
}

function ringBrowser() {
  const audio = new Audio(Asset.fromModule(ringSound).uri);
  audio.loop = true;
  // A browser refuses sound until its page has been touched. The member's handset rings all the same.
  audio.play().catch(() => {});
  return () => audio.pause();
}

/** Rings until the returned function is called. */
export const startRinging = Platform.OS === 'web' ? ringBrowser : ringPhone;
