import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const DEFAULT_PORT = '4173';

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap(command =>
      directories.map(directory => path.join(directory, command)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

const port = process.env.PORT ?? DEFAULT_PORT;
const baseURL = `http://127.0.0.1:${port}`;
const viteOptions = '--config dev/vite.config.mts --mode development --logLevel error';

export const baseConfig = {
  outputDir: path.join(BUILD_DIRECTORY, 'playwright'),
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    // A development build keeps React's warnings, and never reloads to optimise a dependency.
    command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions}`,
    cwd: PROJECT_DIRECTORY,
    env: { PORT: port, NODE_ENV: 'development' },
    url: baseURL,
    reuseExistingServer: process.env.PORT !== undefined,
    timeout: 300_000,
  },
} satisfies PlaywrightTestConfig;
