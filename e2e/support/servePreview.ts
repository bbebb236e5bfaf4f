import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const configFile = path.join(__dirname, '../../dev/vite.config.mts');

/** Playwright's global setup: builds the preview and serves it on a free port, unless PREVIEW_URL names a running one. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const vite = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'waypost-preview-'));
  const config = {
    configFile,
    logLevel: 'warn',
    build: { outDir, emptyOutDir: true },
    preview: { port: 0 },
  } as const;
  await vite.build(config);
  const server = await vite.preview(config);
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return async () => {
    await server.close();
    await rm(outDir, { recursive: true });
  };
}
