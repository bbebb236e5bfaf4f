import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const projectRoot = path.resolve(__dirname, '../../..');

export const platforms = ['android', 'ios'] as const;
export type Platform = (typeof platforms)[number];

/** Runs `executable` in the project root and returns its output. A failure throws with its stderr. */
export function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, {
    cwd: projectRoot,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

export function runReactNativeScript(script: string, args: string[]): string {
  const scriptPath = path.join('node_modules/react-native', script);
  return runCommand(process.execPath, [scriptPath, ...args]);
}
