import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { PreviewSettings } from '../previewSettings';
import { Workbench } from './Workbench';
import './workbench.css';

export function createPage(settings: PreviewSettings) {
  return (
    <QueryClientProvider client={new QueryClient()}>
      <Workbench settings={settings} />
    </QueryClientProvider>
  );
}
