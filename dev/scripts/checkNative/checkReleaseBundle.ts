import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { checkBundleSources, checkBytecodeSize } from './bundleRules';
import {
  projectRoot,
  runCommand,
  runReactNativeScript,
  type Platform,
} from './runCommand';

const hermescPath = path.join(
  projectRoot,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Bundles and compiles the app as a native release build does. */
export function checkReleaseBundle(
  platform: Platform,
  outputDirectory: string,
): string {
  const basePath = path.join(outputDirectory, platform);
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${basePath}.js`,
    `--sourcemap-output=${basePath}.js.map`,
    `--assets-dest=${basePath}-assets`,
  ]);
  const { sources } = JSON.parse(readFileSync(`${basePath}.js.map`, 'utf8'));
  const sourcesSummary = checkBundleSources(sources, projectRoot);

  runCommand(hermescPath, [
    '-O',
    // Both native builds emit a source map, which moves debug data out of the bytecode.
    '-output-source-map',
    '-w',
    '-emit-binary',
    `-out=${basePath}.hbc`,
    `${basePath}.js`,
  ]);
  const sizeSummary = checkBytecodeSize(statSync(`${basePath}.hbc`).size);
  return `${sourcesSummary}; ${sizeSummary}`;
}
