import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { palettes } from '@/design-tokens';

const jsonFrom = (command, ...args) =>
  JSON.parse(
    execFileSync(process.execPath, [require.resolve(command), ...args, '--json'], {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CUELINE_DEBUG_BUILD: '' },
    }),
  );

const resolved = jsonFrom('expo/bin/cli', 'config', '--type', 'introspect');
const { android, ios } = resolved._internal.modResults;
const { manifest } = android.manifest;

test('a release build asks Android for no permission but vibration', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'])).toEqual(['android.permission.VIBRATE']);
});

test('a release build opts out of cloud backup', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Android 9 is the oldest that can install it', () => {
  expect(android.gradleProperties).toContainEqual({ type: 'property', key: 'android.minSdkVersion', value: '28' });
});

test("Android's file handles are built from the source that closes their descriptors", () => {
  const { configuration, modules } = jsonFrom('expo/bin/autolinking', 'resolve', '--platform', 'android');
  const [{ name, sourceDir }] = modules.find(({ packageName }) => packageName === 'expo-file-system').projects;
  expect(configuration.buildFromSource).toContain(name);
  const handle = readFileSync(`${sourceDir}/src/main/java/expo/modules/filesystem/FileSystemFileHandle.kt`, 'utf8');
  expect(handle).toContain('opened.use { fileChannel.close() }');
});

test('iOS starts through a scene delegate, as Xcode 27 demands', () => {
  const [scene] = ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(scene.UISceneDelegateClassName).toBe('EXExpoAppSceneDelegate');
});

test("the splash stands on the app's own ground, light and dark", () => {
  const groundIn = ({ resources }) => resources.color.find(({ $ }) => $.name === 'splashscreen_background')._;
  expect([android.colors, android.colorsNight].map(groundIn)).toEqual([palettes.light.ground, palettes.dark.ground]);
  expect(ios.infoPlist.UILaunchStoryboardName).toBe('SplashScreen');
});
