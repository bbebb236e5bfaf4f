import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../../package.json';
import { projectRoot, runReactNativeScript, type Platform } from './runCommand';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const directory = path.join(projectRoot, 'node_modules', packageName);
  return platform === 'android'
    ? existsSync(path.join(directory, 'android'))
    : readdirSync(directory).some(name => name.endsWith('.podspec'));
}

/** Throws unless the React Native CLI links every dependency that has native code. */
export function checkAutolinking(platform: Platform): string {
  const config: AutolinkingConfig = JSON.parse(
    runReactNativeScript('cli.js', ['config', '--platform', platform]),
  );
  const nativeNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name, platform),
  );
  const unlinkedNames = nativeNames.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`${platform} does not link ${unlinkedNames.join(', ')}`);
  }
  return `autolinking links ${nativeNames.length} libraries`;
}
