import type { ObservableValue } from '../../../src/contexts/platformAdapters';
import { getMaxFontScale, TEXT_SELECTOR } from './getMaxFontScale';

/** Scales rendered text as the system setting does on a phone; see phone.css. */
export function simulateFontScale(fontScale: ObservableValue<number>): void {
  const observer = new MutationObserver(() => scaleText(fontScale.getValue()));

  function applyFontScale() {
    scaleText(fontScale.getValue());
    if (fontScale.getValue() === 1) {
      observer.disconnect();
    } else {
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ['class'],
      });
    }
  }

  fontScale.subscribe(applyFontScale);
  applyFontScale();
}

function scaleText(fontScale: number) {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach(element => delete element.dataset.scaledText);
  if (fontScale === 1) {
    return;
  }
  // All reads precede all writes, so that no element inherits a scaled size.
  const measurements = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const scaleLength = (length: string) =>
      length === 'normal' ? length : `${parseFloat(length) * scale}px`;
    element.style.setProperty('--font-size', scaleLength(fontSize));
    element.style.setProperty('--line-height', scaleLength(lineHeight));
    element.dataset.scaledText = '';
  }
}
