import { spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { LOOPBACK_HOST } from '../feed-server/loopback';
import { loadWorld } from '../preview/basemap/loadWorld';
import { assertPortIsFree } from '../preview/server/assertPortIsFree';
import { parseDevArguments } from '../preview/server/parseDevArguments';
import { startBackend } from '../preview/server/startBackend';
import { startPreviewServer } from '../preview/server/startPreviewServer';

const PORTS = { Preview: 5173, 'Feed server': 4000, Metro: 8081 };
const STATUS_POLL_INTERVAL_MS = 250;
const USAGE = 'Usage: npm run dev [-- --data DIR --now ISO]';

/** Metro is the only child process. It ends with this one, and this one with it. */
function startMetro() {
  const cliPath = require.resolve('react-native/cli.js');
  const options = [
    '--host',
    LOOPBACK_HOST,
    '--port',
    String(PORTS.Metro),
    '--no-interactive',
  ];
  const metro = spawn(process.execPath, [cliPath, 'start', ...options], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  metro.on('exit', exitCode => process.exit(exitCode ?? 0));
  process.on('exit', () => metro.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit());
  }
}

async function waitUntilMetroIsRunning() {
  const isRunning = () =>
    fetch(`http://${LOOPBACK_HOST}:${PORTS.Metro}/status`).then(
      response => response.ok,
      () => false,
    );
  while (!(await isRunning())) {
    await setTimeout(STATUS_POLL_INTERVAL_MS);
  }
}

async function startDev() {
  const options = parseDevArguments(process.argv.slice(2));
  for (const [serviceName, port] of Object.entries(PORTS)) {
    await assertPortIsFree(port, serviceName);
  }
  const { settings } = await startBackend({
    ...options,
    feedPort: PORTS['Feed server'],
    isSimulated: true,
  });
  await startPreviewServer(settings, PORTS.Preview);
  startMetro();
  // Loading blocks this process for seconds, which would delay the feed server at the first map.
  loadWorld();
  // Metro's banner would otherwise scroll the addresses out of view.
  await waitUntilMetroIsRunning();

  const { operatorName, timeZone } = settings.configuration;
  const now = new Date(Date.now() + settings.clockOffsetMs).toISOString();
  console.log(`\nWaypost on ${operatorName} (${timeZone}), at ${now}\n`);
  for (const [serviceName, port] of Object.entries(PORTS)) {
    console.log(`  ${serviceName.padEnd(12)} http://${LOOPBACK_HOST}:${port}`);
  }
  console.log('\nPress Ctrl-C to stop.\n');
}

startDev().catch(error => {
  console.error(`${error.message}\n${USAGE}`);
  process.exit(1);
});
