import { execFileSync } from 'node:child_process';

/** Bundles the app into `directory` without the network or any platform's SDK. */
export function exportApp(platforms: ('web' | 'ios' | 'android')[], directory: string, extraArguments: string[] = []) {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', ...targets, '--output-dir', directory, ...extraArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
