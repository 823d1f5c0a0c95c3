import { setAudioModeAsync, type AudioPlayer } from 'expo-audio';

const modes = {
  ringing: { playsInSilentMode: false, allowsRecording: false },
  listening: { playsInSilentMode: true, allowsRecording: false },
  recording: { playsInSilentMode: true, allowsRecording: true },
};

/** A phone has one audio mode for the whole app, so each use sets its own first. */
export const prepareAudioFor = (use: keyof typeof modes) => setAudioModeAsync(modes[use]);

/** False when it cannot play: an iPhone keeps its audio for a call on its SIM, or the player was released meanwhile. */
export const startPlaying = (player: AudioPlayer, use: 'ringing' | 'listening') =>
  prepareAudioFor(use)
    .then(() => player.play())
    .then(
      () => true,
      () => false,
    );
