import type { TextProps } from 'react-native';
import type { ObservableValue } from '../../../src/contexts/platformAdapters';

/** react-native-web gives `dir` to the element of each outermost Text and each TextInput. */
const TEXT_SELECTOR = '[dir], [dir] span';

/** The part of React's fiber that leads from an element to the props of its Text. */
interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps | null;
}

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

/** react-native-web drops the scaling props, so they are read from React's tree. */
function getMaxFontScale(element: HTMLElement): number {
  const [, elementFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ??
    [];
  let fiber: Fiber | null | undefined = elementFiber?.return;
  while (fiber && !isOutsideText(fiber)) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Infinity;
}

function isOutsideText({ stateNode }: Fiber): boolean {
  return stateNode instanceof Element && !stateNode.matches(TEXT_SELECTOR);
}
