import { useEffect, useState, type RefObject } from 'react';
import type { FakePhone } from '../../fakes/fakePhone';
import type { PreviewControls, SafeAreaInsets } from '../previewSettings';

const POLL_INTERVAL_MS = 200;

/**
 * Returns the phone in the iframe once it has started. Polling re-renders the
 * caller with its recorded calls, and mirrors its path in the address bar.
 */
export function usePhoneFrame(
  frameRef: RefObject<HTMLIFrameElement | null>,
  insets: SafeAreaInsets,
): FakePhone | undefined {
  const [{ controls }, setSnapshot] = useState<{ controls?: PreviewControls }>(
    {},
  );

  useEffect(() => {
    const timer = setInterval(() => {
      const frame = frameRef.current?.contentWindow;
      setSnapshot({ controls: frame?.previewControls });
      if (frame?.previewControls && frame.location.href !== location.href) {
        history.replaceState(null, '', frame.location.href);
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [frameRef]);

  useEffect(() => controls?.insets.update(insets), [controls, insets]);

  return controls?.phone;
}
