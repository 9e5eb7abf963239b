import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/stack/prerequisites';

export default defineConfig({
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKERS ?? 2),
  timeout: 180_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  forbidOnly: true,
  retries: 2,
  use: {
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // No name resolves, so nothing can reach past this machine.
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'test/e2e'},
    {name: 'screenshots', testDir: 'test/tour', testMatch: 'screenshots.ts'},
  ],
});
