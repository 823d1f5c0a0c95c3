import { cutOffSec, type AudioConverter } from '../../server/audio/audio-tools';
import { callSampleRate, encodeWav } from '../../server/audio/wav';

const peak = 0.7;
const mostGain = 16;

/** Each sample is the mean of the span that it replaces, which is enough of a low-pass filter for speech. */
function toMonoAtCallRate(channels: Float32Array[], sampleRate: number): Float32Array {
  const step = sampleRate / callSampleRate;
  const length = Math.min(Math.floor((channels[0]?.length ?? 0) / step), cutOffSec * callSampleRate);
  return new Float32Array(length).map((_, index) => {
    const start = Math.floor(index * step);
    const end = Math.ceil((index + 1) * step);
    let sum = 0;
    for (const channel of channels) for (let at = start; at < end; at++) sum += channel[at] ?? 0;
    return sum / (end - start) / channels.length;
  });
}

function levelled(samples: Float32Array): Int16Array {
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  const gain = Math.min(peak / loudest, mostGain) * 0x7fff;
  return new Int16Array(samples.map((sample) => sample * gain));
}

/** Decoders in JavaScript and WebAssembly, for machines that do not have ffmpeg. */
export const standInConverter: AudioConverter = {
  async toCallAudio(input) {
    const { default: decode } = await import('audio-decode');
    const audio = await decode(input).catch(() => null);
    if (!audio) return null;
    if (audio.channelData.length === 0) return encodeWav(new Int16Array());
    return encodeWav(levelled(toMonoAtCallRate(audio.channelData, audio.sampleRate)));
  },
  /** Every player takes WAV. It is only larger. */
  toPlayable: async (wav) => ({ data: wav, extension: 'wav' }),
};
