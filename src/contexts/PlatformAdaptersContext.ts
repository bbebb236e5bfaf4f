import { createContext } from 'react';
import type { PlatformAdapters } from './platformAdapters';
import { useRequiredContext } from './useRequiredContext';

export const PlatformAdaptersContext = createContext<PlatformAdapters | null>(
  null,
);

export function usePlatformAdapters(): PlatformAdapters {
  return useRequiredContext(PlatformAdaptersContext, 'PlatformAdaptersContext');
}
