import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { cutOffSec, type AudioConverter } from './audio-tools';
import { ProgramFailure, runProgram } from './programs';
import { callSampleRate, encodeWav, samplesOf } from './wav';

/** Containers that hold their own audio. Playlists and scripts, which name other files and addresses, are left out. */
const containers = 'wav,mp3,mov,matroska,ogg,flac,aac,caf,aiff,amr,asf';

/** dynaudnorm leaves audio shorter than its window as it is, so silence is added before it and cut off after. */
const paddingSec = 4;

/** The gain has a ceiling, so that an empty room stays silent. */
const callAudioFilters = [
  `aformat=sample_rates=${callSampleRate}:channel_layouts=mono`,
  'highpass=frequency=100',
  `apad=pad_len=${paddingSec * callSampleRate}`,
  'dynaudnorm=framelen=250:gausssize=15:peak=0.7:maxgain=16:altboundary=1',
].join();

const reading = (path: string) => [
  ...['-nostdin', '-loglevel', 'error', '-threads', '1'],
  ...['-protocol_whitelist', 'file', '-format_whitelist', containers],
  ...['-i', `file:${path}`, '-map', '0:a:0', '-map_metadata', '-1'],
];

/** A file and not a pipe, because phones write an m4a's index at its end. */
async function withInputFile<T>(bytes: Buffer, work: (path: string) => Promise<T>): Promise<T> {
  const folder = await mkdtemp(join(tmpdir(), 'luuri-audio-'));
  try {
    const path = join(folder, 'input');
    await writeFile(path, bytes);
    return await work(path);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

async function convertToCallAudio(path: string) {
  const longestSec = cutOffSec + paddingSec;
  try {
    const raw = await runProgram(
      'ffmpeg',
      [...reading(path), '-af', callAudioFilters, '-t', String(longestSec), '-f', 's16le', 'pipe:1'],
      { timeoutMs: 30_000, outputBytes: longestSec * callSampleRate * 2 },
    );
    return encodeWav(samplesOf(raw).subarray(0, -paddingSec * callSampleRate));
  } catch (error) {
    if (error instanceof ProgramFailure) return null;
    throw error;
  }
}

async function convertToPlayable(path: string) {
  const output = `${path}.m4a`;
  await runProgram(
    'ffmpeg',
    [...reading(path), '-ar', '16000', '-c:a', 'aac', '-b:a', '32k', '-movflags', '+faststart', `file:${output}`],
    { timeoutMs: 15 * 60_000 },
  );
  return { data: await readFile(output), extension: 'm4a' };
}

// Two queues, so that a caller who waits for speech is never behind an hour-long recording.
const callAudioQueue = pLimit(4);
const recordingQueue = pLimit(2);

export const ffmpegConverter: AudioConverter = {
  toCallAudio: (input) => callAudioQueue(() => withInputFile(input, convertToCallAudio)),
  toPlayable: (wav) => recordingQueue(() => withInputFile(wav, convertToPlayable)),
};
