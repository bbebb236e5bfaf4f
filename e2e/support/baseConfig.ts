import { existsSync } from 'node:fs';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { PHONE_MODELS } from '../../dev/preview/previewSettings';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap(command =>
      directories.map(directory => path.join(directory, command)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH; install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}

const { width, height } = PHONE_MODELS.regular;

/** Shared by the end-to-end tests and the screenshots. */
export const baseConfig: PlaywrightTestConfig = {
  globalSetup: path.join(__dirname, 'servePreview.ts'),
  fullyParallel: true,
  // The default follows the host's core count, even in a container that may use only 2.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width, height },
    // Differs from every operator zone, so that code which reads it fails.
    timezoneId: 'Asia/Taipei',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
};
