import { createContext, useContext, type PropsWithChildren } from 'react';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE } from './typography';

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

interface Props {
  maxScale?: number;
}

/** Sets the largest font scale of its children, for content that does not scroll. */
export function FontScaleLimit({
  maxScale = MAX_BAR_FONT_SCALE,
  children,
}: PropsWithChildren<Props>) {
  return <MaxFontScaleContext value={maxScale}>{children}</MaxFontScaleContext>;
}

export function useMaxFontScale(): number {
  return useContext(MaxFontScaleContext);
}
