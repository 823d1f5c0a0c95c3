/** What the phone system plays and records. */
export const callSampleRate = 8000;

const headerBytes = 44;

/** 16-bit mono. */
interface Pcm {
  sampleRate: number;
  samples: Int16Array;
}

/** Copies, because a Buffer may start at an odd offset. */
export const samplesOf = (bytes: Buffer) => new Int16Array(new Uint8Array(bytes).buffer, 0, bytes.length >> 1);

export function encodeWav(samples: Int16Array, sampleRate = callSampleRate): Buffer {
  const header = Buffer.alloc(headerBytes);
  header.write('RIFF', 0);
  header.writeUInt32LE(headerBytes - 8 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength)]);
}

/** Reads the plain WAV that this module, espeak-ng and Asterisk write. Uploads go through the converter instead. */
export function decodeWav(wav: Buffer): Pcm {
  return { sampleRate: wav.readUInt32LE(24), samples: samplesOf(wav.subarray(headerBytes)) };
}

export const wavSeconds = (wav: Buffer) =>
  wav.length <= headerBytes ? 0 : (wav.length - headerBytes) / wav.readUInt32LE(28);

/** About -40 dBFS: above line noise and an empty room, below any speech. */
const quietestSoundRms = 330;

/** Whether no 50 ms of it can be heard. */
export function isSilent(wav: Buffer): boolean {
  if (wavSeconds(wav) === 0) return true;
  const { samples, sampleRate } = decodeWav(wav);
  const frameLength = Math.round(sampleRate / 20);
  for (let start = 0; start < samples.length; start += frameLength) {
    const energy = samples.subarray(start, start + frameLength).reduce((sum, sample) => sum + sample * sample, 0);
    if (Math.sqrt(energy / frameLength) > quietestSoundRms) return false;
  }
  return true;
}
