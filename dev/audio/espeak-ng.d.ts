/** The package is the espeak-ng command compiled by Emscripten, and ships no types. */
declare module 'espeak-ng' {
  interface Run {
    FS: { readFile(path: string): Uint8Array };
  }
  export default function runEspeak(options: { arguments: string[] }): Promise<Run>;
}
