import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { useEffect, useLayoutEffect, useState } from 'react';
import type { ObservableValue } from '../../../src/contexts/platformAdapters';
import { SECOND_MS } from '../../../src/domain/time/durations';
import { formatClockTime } from '../../../src/domain/time/formatTime';
import { useObservedValue } from '../../../src/hooks/useObservedValue';
import type { SafeAreaInsets } from '../previewSettings';
import { usePhone } from './PhoneContext';

interface Props {
  insets: ObservableValue<SafeAreaInsets>;
}

/** Sets the safe-area insets, and draws a status bar and a home indicator in them. */
export function SystemBars({ insets }: Props) {
  const { top, bottom } = useObservedValue(insets);
  const isOnline = useObservedValue(usePhone().adapters.isOnline);
  const clockTime = useClockTime();

  useLayoutEffect(() => {
    document.body.style.setProperty('--inset-top', `${top}px`);
    document.body.style.setProperty('--inset-bottom', `${bottom}px`);
  }, [top, bottom]);

  return (
    <div className="system-bars" aria-hidden>
      {top > 0 && (
        <div className="status-bar" data-time={clockTime}>
          <i data-glyph={getGlyph(isOnline ? 'signal' : 'airplane')} />
          {isOnline && <i data-glyph={getGlyph('wifi')} />}
          <i data-glyph={getGlyph('battery')} />
        </div>
      )}
      {bottom > 0 && <div className="home-indicator" />}
    </div>
  );
}

function useClockTime(): string {
  const { clock, configuration } = usePhone().adapters;
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return formatClockTime(now, configuration.timeZone);
}

function getGlyph(name: keyof typeof glyphs): string {
  return String.fromCodePoint(glyphs[name]);
}
