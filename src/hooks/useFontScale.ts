import { usePlatformAdapters } from '../contexts/PlatformAdaptersContext';
import { useMaxFontScale } from '../theme/FontScaleLimit';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { useIsShortWindow } from './useIsShortWindow';

const LARGE_TEXT_SCALE = 1.4;
const MAX_PANEL_FONT_SCALE = 1.6;

/** Returns the factor that applies to the app's text, for sizes that must follow it. */
export function useFontScale(): number {
  return Math.min(usePlatformAdapters().useFontScale(), useMaxFontScale());
}

/** True when text is so large that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_SCALE;
}

/** Returns the `FontScaleLimit` for a heading or a panel that must leave room for the screen's main content. */
export function useMaxPanelFontScale(): number {
  return useIsShortWindow() ? MAX_BAR_FONT_SCALE : MAX_PANEL_FONT_SCALE;
}
