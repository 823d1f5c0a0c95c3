import { execFile } from 'node:child_process';

const versionArguments = { ffmpeg: ['-version'], 'espeak-ng': ['--version'] };
type Program = keyof typeof versionArguments;

interface RunOptions {
  input?: string;
  timeoutMs: number;
  /** The program is stopped here, and what it wrote so far is the result. */
  outputBytes?: number;
}

/** The program started, and then failed or ran out of time. */
export class ProgramFailure extends Error {}

/** Runs without a shell, and resolves with the standard output. */
export function runProgram(program: Program, args: string[], options: RunOptions): Promise<Buffer> {
  const { input, timeoutMs, outputBytes = 1024 * 1024 } = options;
  return new Promise((resolve, reject) => {
    const child = execFile(
      program,
      args,
      { encoding: 'buffer', timeout: timeoutMs, maxBuffer: outputBytes, killSignal: 'SIGKILL' },
      (error, output, complaints) => {
        if (!error || output.length >= outputBytes) resolve(output);
        else if (child.pid === undefined) reject(error);
        else reject(new ProgramFailure(`${program}: ${error.killed ? 'stopped' : complaints.toString().slice(-500)}`));
      },
    );
    // A program that exits without reading its input is reported by its exit, above.
    child.stdin?.on('error', () => undefined).end(input);
  });
}

/** The programs that speech and conversion need and that do not start on this machine. */
export async function missingPrograms(): Promise<string[]> {
  const programs = Object.keys(versionArguments) as Program[];
  const tries = await Promise.allSettled(
    programs.map((program) => runProgram(program, versionArguments[program], { timeoutMs: 30_000 })),
  );
  return programs.filter((_, index) => tries[index]?.status === 'rejected');
}
