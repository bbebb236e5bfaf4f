import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAutolinking } from './checkAutolinking';
import { checkCodegen } from './checkCodegen';
import { checkReleaseBundle } from './checkReleaseBundle';
import { platforms } from './runCommand';

/** Each check returns a summary or throws. None needs a native SDK or .env. */
const checks = [checkAutolinking, checkCodegen, checkReleaseBundle];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'waypost-native-'));
try {
  for (const platform of platforms) {
    for (const runCheck of checks) {
      console.log(`${platform}: ${runCheck(platform, outputDirectory)}`);
    }
  }
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
