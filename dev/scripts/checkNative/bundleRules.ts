import path from 'node:path';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_MEGABYTES = 6;

const DEVELOPMENT_PATH = /^(dev|e2e|__tests__)\/|^src\/.*\.test\.tsx?$/;

/** `sources` is the `sources` list of the bundle's source map. */
export function checkBundleSources(
  sources: string[],
  projectRoot: string,
): string {
  const relativePaths = sources.map(source =>
    path.relative(projectRoot, path.resolve(projectRoot, source)),
  );
  // Without this, a change in Metro's path format would pass the next check unnoticed.
  if (!relativePaths.includes('index.js')) {
    throw new Error(`The source map lacks index.js under ${projectRoot}`);
  }
  const developmentPaths = relativePaths.filter(relativePath =>
    DEVELOPMENT_PATH.test(relativePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(`The bundle contains ${developmentPaths.join(', ')}`);
  }
  return `${sources.length} modules, none from dev/`;
}

export function checkBytecodeSize(byteCount: number): string {
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  const summary = `bytecode is ${megabytes.toFixed(2)} MB (limit ${MAX_BYTECODE_MEGABYTES} MB)`;
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    throw new Error(`The ${summary}`);
  }
  return summary;
}
