import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.cueline.editor';

const config: ExpoConfig = {
  name: 'Cueline',
  slug: 'cueline',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: '#000000',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: '#000000' },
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
};

export default config;
