import { createRoot } from 'react-dom/client';
import { loadFonts } from './loadFonts';
import './page.css';

const MIN_WORKBENCH_WIDTH = 760;

async function startPreview() {
  const container = document.getElementById('root');
  const settings = window.previewSettings;
  if (!container || !settings) {
    throw new Error(
      'window.previewSettings is missing; start the preview with "npm run dev"',
    );
  }
  // The workbench loads this page again in its phone-sized iframe.
  const [{ createPage }] = await Promise.all([
    window.innerWidth >= MIN_WORKBENCH_WIDTH
      ? import('./workbench/createPage')
      : import('./phone/createPage'),
    loadFonts(),
  ]);
  createRoot(container).render(await createPage(settings));
}

startPreview();
