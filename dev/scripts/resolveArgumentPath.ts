import path from 'node:path';

/** npm runs a script in the project root, and sets INIT_CWD to the caller's directory. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}
