import path from 'node:path';
import type { PreviewSettings } from '../previewSettings';

/** Starts Vite, which writes `settings` into every page that it serves. */
export async function startPreviewServer(
  settings: PreviewSettings,
  port: number,
) {
  // "<" is escaped so that no value can end the script element.
  const json = JSON.stringify(settings).replaceAll('<', '\\u003c');
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: path.join(__dirname, '../../vite.config.mts'),
    clearScreen: false,
    server: { port },
    plugins: [
      {
        name: 'inject-preview-settings',
        transformIndexHtml: () => [
          { tag: 'script', children: `window.previewSettings ??= ${json};` },
        ],
      },
    ],
  });
  return server.listen();
}
