import { readdirSync } from 'node:fs';
import path from 'node:path';
import { runReactNativeScript, type Platform } from './runCommand';

/** Throws unless codegen accepts the native specs of every library. */
export function checkCodegen(
  platform: Platform,
  outputDirectory: string,
): string {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
    // Without it, React Native's own artifacts are written into node_modules.
    '--forceOutputPath',
  ]);
  const fileCount = readdirSync(codegenDirectory, {
    recursive: true,
    withFileTypes: true,
  }).filter(entry => entry.isFile()).length;
  return `codegen writes ${fileCount} files`;
}
