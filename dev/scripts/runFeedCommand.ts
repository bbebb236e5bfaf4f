import { resolveArgumentPath } from './resolveArgumentPath';

/**
 * Runs a command whose one argument is a feed directory. The process exits
 * with status 1 when `command` returns false or throws.
 */
export function runFeedCommand(
  scriptName: string,
  command: (directory: string) => boolean | Promise<boolean>,
): void {
  async function runCommand() {
    const [directory, ...extraArguments] = process.argv.slice(2);
    if (!directory || extraArguments.length > 0) {
      throw new Error(`Usage: npm run ${scriptName} -- DIRECTORY`);
    }
    return command(resolveArgumentPath(directory));
  }

  runCommand().then(
    isSuccessful => {
      process.exitCode = isSuccessful ? 0 : 1;
    },
    error => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    },
  );
}
