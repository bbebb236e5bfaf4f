import path from 'node:path';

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
    // npm runs scripts in the project root; INIT_CWD is the caller's directory.
    return command(path.resolve(process.env.INIT_CWD ?? '', directory));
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
