import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.cueline.editor';
/** On a clear ground, and small enough for the circle that Android cuts from an icon or a splash image. */
const MARK = './assets/mark.png';

const config: ExpoConfig = {
  name: 'Cueline',
  slug: 'cueline',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: '#000000',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: '#000000' },
    allowBackup: false,
    // A debug build loads its JavaScript over the network, and so needs INTERNET.
    blockedPermissions: [
      ...(process.env.CUELINE_DEBUG_BUILD ? [] : ['INTERNET']),
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    // An app built with Xcode 27 stops at launch unless it adopts UIKit's scenes.
    // Before API 28, Android draws an input as tall as a script in software.
    ['expo-build-properties', { ios: { enableSceneSupport: true }, android: { minSdkVersion: 28 } }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark-light.png',
        imageWidth: 200,
        backgroundColor: '#FFFFFF',
        dark: { image: MARK, backgroundColor: '#000000' },
      },
    ],
  ],
};

export default config;
