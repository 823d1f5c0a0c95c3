import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';

const expoSettings = {
  // No browser window, no rewritten files and nothing sent to the network.
  BROWSER: 'none',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_METRO_LAZY: '1',
};

/**
 * Starts the app's bundler, or uses the one that METRO_URL names. Given the API's address on the local network, it
 * serves phones there too.
 */
export async function startMetro(lanApiUrl?: string): Promise<{ url: string; stop(): Promise<unknown> }> {
  if (process.env.METRO_URL) return { url: process.env.METRO_URL, stop: async () => {} };

  const port = await getPort({ port: 8081 });
  const args = ['node_modules/expo/bin/cli', 'start', lanApiUrl ? '--lan' : '--localhost', '--port', String(port)];
  const child = spawn(process.execPath, args, {
    env: { ...process.env, ...expoSettings, EXPO_PUBLIC_API_URL: lanApiUrl },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  child.once('exit', (status) => status && console.error('Metro has stopped, so the app will not open.'));
  process.once('exit', () => child.kill());

  return {
    url: `http://localhost:${port}`,
    stop() {
      child.kill();
      return exited;
    },
  };
}
