import { APP_SIGN_IN_URL } from '@bidtayaar/core/api';
import { execFileSync } from 'node:child_process';
import { ROOT } from '../build/expo';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: `${ROOT}/app`,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ),
);
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;

test('Android backup is off, and the only permission asked for is the internet', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'])).toEqual(['android.permission.INTERNET']);
});

test('iOS asks for nothing but the dev client’s local network, which its plugin strips from a release', () => {
  expect(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'))).toEqual([
    ['NSLocalNetworkUsageDescription', expect.stringContaining('Expo Dev Launcher')],
  ]);
});

test('both platforms may look for WhatsApp', () => {
  expect(infoPlist.LSApplicationQueriesSchemes).toContain('whatsapp');
  expect(
    manifest.queries.flatMap((query) => query.intent).map((intent) => intent.data[0].$['android:scheme']),
  ).toContain('whatsapp');
});

test('the app owns the scheme that sign-in returns to', () => {
  expect(new URL(APP_SIGN_IN_URL).protocol).toBe(`${config.scheme}:`);
});
