import { usePlatformAdapters } from '../contexts/PlatformAdaptersContext';
import { useMaxFontScale } from '../theme/FontScaleLimit';

const LARGE_TEXT_SCALE = 1.4;

/** Returns the factor that applies to the app's text, for sizes that must follow it. */
export function useFontScale(): number {
  return Math.min(usePlatformAdapters().useFontScale(), useMaxFontScale());
}

/** True when text is so large that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_SCALE;
}
