import { spawn, type SpawnOptions } from 'node:child_process';

/** A child process in a group of its own, so that a signal reaches its workers too. It ends with the test process. */
export function startProgram(command: string, args: string[], options: SpawnOptions = {}) {
  const child = spawn(command, args, { stdio: ['pipe', 'pipe', 'pipe'], detached: true, ...options });
  let output = '';
  let running = true;
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (output = (output + text).slice(-1e6)));
  child.on('error', (error) => (output += `Could not run ${command}: ${error.message}`));

  const signal = (name: NodeJS.Signals) =>
    child.pid && child.exitCode === null && !child.signalCode && process.kill(-child.pid, name);
  const kill = () => signal('SIGKILL');
  process.setMaxListeners(0).once('exit', kill);
  const exited = new Promise<number | null>((resolve) =>
    child.once('close', (code) => {
      running = false;
      process.off('exit', kill);
      resolve(code);
    }),
  );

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
