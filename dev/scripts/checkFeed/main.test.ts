import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildFeed } from '../../fixtures/buildFeed';
import { T1 } from '../../fixtures/sampleTrips';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'waypost-check-feed-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

/** Runs the command with one expected answer: the stops that match "b". */
function runCheckFeed(expectedStopIds: string[]) {
  const { timeZone, stops, routes, trips } = buildFeed({ trips: [T1] });
  const expected = { searches: [{ query: 'b', expectedStopIds }] };
  const files = { feed: { timeZone }, stops, routes, trips, expected };
  for (const [name, value] of Object.entries(files)) {
    writeFileSync(path.join(directory, `${name}.json`), JSON.stringify(value));
  }
  const { status, stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'main.ts'), directory],
    { encoding: 'utf8' },
  );
  return { status, lastLine: stdout.trim().split('\n').at(-1) };
}

test('exits with status 0 when every answer matches', () => {
  expect(runCheckFeed(['B'])).toEqual({ status: 0, lastLine: '1 of 1 match' });
});

test('exits with status 1 on a mismatch', () => {
  expect(runCheckFeed(['A'])).toEqual({ status: 1, lastLine: '0 of 1 match' });
});
