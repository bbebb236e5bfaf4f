import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { parseBuildConfiguration } from '../../src/platform/buildConfiguration';
import {
  OPERATOR_FEED_PATH,
  SOCIAL_FEED_PATH,
} from '../feed-server/createFeedRouter';
import { readText, resolvePath } from './projectFiles';
import { readXcodeProject } from './readXcodeProject';

const VALID_FILE = `
# A comment
OPERATOR_FEED_URL=https://feeds.example.com/operator
SOCIAL_FEED_URL="https://feeds.example.com/social"
OPERATOR_NAME=Test Coaches
OPERATOR_TIME_ZONE=Europe/London
GOOGLE_MAPS_API_KEY_IOS=ios-key
`;

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'waypost-env-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function writeEnvironmentFile(text: string): string {
  const filePath = path.join(temporaryDirectory, '.env');
  writeFileSync(filePath, text);
  return filePath;
}

/** Runs the command of android/app/release-checks.gradle. */
function runGradleCheck(environmentFile: string) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/checkReleaseConfiguration.ts', 'android'],
    {
      cwd: resolvePath(),
      env: { ...process.env, ENVFILE: environmentFile },
      encoding: 'utf8',
    },
  );
}

/** Runs the script of the Xcode build phase with the build settings that it reads. */
function runXcodeCheck(configuration: string, environmentFile: string) {
  const phase = readXcodeProject().buildPhases.find(
    ({ name }) => name === 'Check release configuration',
  );
  return spawnSync('bash', ['-c', phase?.script ?? 'exit 2'], {
    cwd: resolvePath('ios'),
    env: {
      ...process.env,
      CONFIGURATION: configuration,
      ENVFILE: environmentFile,
      PODFILE_DIR: resolvePath('ios'),
      REACT_NATIVE_PATH: resolvePath('node_modules/react-native'),
      SRCROOT: resolvePath('ios'),
    },
    encoding: 'utf8',
  });
}

test('passes an iOS release build with a valid file', () => {
  const result = runXcodeCheck('Release', writeEnvironmentFile(VALID_FILE));
  expect(result).toMatchObject({ status: 0, stderr: '' });
});

test('fails an iOS release build against the stand-in', () => {
  expect(runXcodeCheck('Release', 'dev/standIn.env')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(
      'error: .env: OPERATOR_FEED_URL must be an https URL',
    ),
  });
});

test('skips the check in an iOS debug build', () => {
  expect(runXcodeCheck('Debug', 'dev/standIn.env').status).toBe(0);
});

test('fails an Android release build without the Android Maps key', () => {
  expect(runGradleCheck(writeEnvironmentFile(VALID_FILE))).toMatchObject({
    status: 1,
    stderr: 'error: .env: GOOGLE_MAPS_API_KEY_ANDROID is missing\n',
  });
});

test('names each value when the file does not exist', () => {
  const { stderr } = runGradleCheck(path.join(temporaryDirectory, 'absent'));
  expect(stderr.match(/\w+(?= is missing)/g)).toEqual([
    'OPERATOR_FEED_URL',
    'SOCIAL_FEED_URL',
    'OPERATOR_NAME',
    'OPERATOR_TIME_ZONE',
    'GOOGLE_MAPS_API_KEY_ANDROID',
  ]);
});

test('lists every value in .env.example and leaves it empty', () => {
  expect(parseEnv(readText('.env.example'))).toEqual({
    OPERATOR_FEED_URL: '',
    SOCIAL_FEED_URL: '',
    OPERATOR_NAME: '',
    OPERATOR_TIME_ZONE: '',
    GOOGLE_MAPS_API_KEY_IOS: '',
    GOOGLE_MAPS_API_KEY_ANDROID: '',
  });
});

test('points a debug build at the stand-in with dev/standIn.env', () => {
  const values = parseEnv(readText('dev/standIn.env')) as NodeJS.Dict<string>;
  expect(
    parseBuildConfiguration(values, { platform: 'ios', isRelease: false }),
  ).toMatchObject({
    operatorFeedUrl: `http://localhost:4000${OPERATOR_FEED_PATH}`,
    socialFeedUrl: `http://localhost:4000${SOCIAL_FEED_PATH}`,
  });
});
