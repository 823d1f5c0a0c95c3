import { spawn, type SpawnOptions } from 'node:child_process';
import { readFileSync } from 'node:fs';

/** Runs the program, and kills its process group when its input closes. */
const withLifeline = 'exec 3<&0; (cat <&3; kill -9 0) >/dev/null 2>&1 & exec "$@" </dev/null';

/** A child in a process group of its own, which ends with the test process however that ends. */
export function startProgram(command: string, args: string[], options: SpawnOptions = {}) {
  const child = spawn('/bin/sh', ['-c', withLifeline, 'sh', command, ...args], { ...options, detached: true });
  let output = '';
  let running = true;
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (output = (output + text).slice(-1e6)));
  const exited = new Promise<number | null>((resolve) => child.once('close', resolve)).finally(() => (running = false));
  const signal = (name: NodeJS.Signals) => child.kill(name);
  const kill = () => signal('SIGKILL');

  return {
    pid: child.pid,
    exited,
    signal,
    output: () => output,
    async kill() {
      kill();
      await exited;
    },
    /** Polls until `isReady`, and fails with what the program printed if it ends or never gets there. */
    async untilReady(isReady: () => boolean | Promise<boolean>) {
      const deadline = Date.now() + 60_000;
      while (!(await isReady())) {
        if (!running || Date.now() > deadline) {
          kill();
          throw new Error(`${command} did not start:\n${output}`);
        }
        await new Promise((resolve) => setTimeout(resolve, 50));
      }
    },
  };
}

/** What Linux says of a running process. */
export const statusOf = (pid: number, field: string) =>
  new RegExp(`${field}:\\s*(\\S+)`).exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1];

export const peakMemoryMb = (pid: number) => Number(statusOf(pid, 'VmHWM')) / 1024;
