import { defineConfig } from '@playwright/test';
import { browserPath } from './scripts/environment';

export default defineConfig({
  reporter: [['list'], ['json', { outputFile: 'test-results/browser.json' }]],
  outputDir: 'test-results/browser',
  forbidOnly: true,
  use: {
    viewport: { width: 360, height: 740 },
    colorScheme: 'dark',
    actionTimeout: 15_000,
    launchOptions: { executablePath: browserPath, args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'app', testDir: 'e2e', fullyParallel: true, workers: 2, timeout: 120_000, expect: { timeout: 10_000 } },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: '*.bench.ts',
      workers: 1,
      timeout: 600_000,
      expect: { timeout: 60_000 },
    },
  ],
});
