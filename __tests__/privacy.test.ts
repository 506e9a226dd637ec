import { execFileSync } from 'node:child_process';

const resolved = JSON.parse(
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CUELINE_DEBUG_BUILD: '' },
  }),
);
const { manifest } = resolved._internal.modResults.android.manifest;

test('a release build asks Android for no permission but vibration', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'])).toEqual(['android.permission.VIBRATE']);
});

test('a release build opts out of cloud backup', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});
