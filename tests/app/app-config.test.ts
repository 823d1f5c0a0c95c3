import { languages } from '@shared/language';
import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const config = JSON.parse(execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { env }));
const { android, ios } = config._internal.modResults;

test('the Android app asks only for what it uses', () => {
  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual(['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'READ_CONTACTS', 'RECORD_AUDIO', 'VIBRATE']);
});

test('the iOS app asks only for contacts and the microphone, and says why in each language', () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual(['NSContactsUsageDescription', 'NSMicrophoneUsageDescription']);
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  for (const key of asked) {
    const reasons = languages.map((language) => config.locales[language].ios[key]);
    expect(new Set(reasons.filter((reason) => reason.includes('Luuri'))).size).toBe(languages.length);
  }
});

test('a ringing call may break through a Focus on iOS', () => {
  expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
});
