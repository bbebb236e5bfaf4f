// Gradle and Xcode run this script before a release build, from the project root.
import { existsSync, readFileSync } from 'node:fs';
import {
  parseBuildConfiguration,
  type EnvironmentValues,
} from '../src/platform/buildConfiguration';

/** The syntax of react-native-config, in which a "#" after a value is part of the value. */
const ENTRY_PATTERN = /^(?:export +)?(\w+) *= *["']?(.*?)["']? *$/gm;

function readEnvironmentFile(filePath: string): EnvironmentValues {
  const text = existsSync(filePath) ? readFileSync(filePath, 'utf8') : '';
  return Object.fromEntries(
    Array.from(text.matchAll(ENTRY_PATTERN), ([, key, value]) => [key, value]),
  );
}

function checkReleaseConfiguration(platform: string | undefined): void {
  if (platform !== 'ios' && platform !== 'android') {
    throw new Error(`platform must be ios or android, but is "${platform}"`);
  }
  const values = readEnvironmentFile(process.env.ENVFILE || '.env');
  parseBuildConfiguration(values, { platform, isRelease: true });
}

try {
  checkReleaseConfiguration(process.argv[2]);
} catch (error) {
  // Xcode lists lines that start with "error:" in its issue navigator.
  console.error((error as Error).message.replace(/^/gm, 'error: '));
  process.exitCode = 1;
}
