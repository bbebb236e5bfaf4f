import type { TextProps } from 'react-native';

/** react-native-web gives `dir` to the element of each outermost Text and each TextInput. */
export const TEXT_SELECTOR = '[dir], [dir] span';

/** The part of React's fiber that leads from an element to the props of its Text. */
interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps | null;
}

/**
 * Returns the limit that `allowFontScaling` and `maxFontSizeMultiplier` set on
 * a text element. react-native-web leaves neither prop in the DOM, so they are
 * read from React's fiber, which is not public API. The alternatives are a
 * web-only prop in src/ or a replaced Text module. No other file reads the
 * fiber, and e2e/preview.spec.ts fails if a React upgrade changes it.
 */
export function getMaxFontScale(element: HTMLElement): number {
  let fiber = findFiber(element)?.return;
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

function findFiber(element: HTMLElement): Fiber | undefined {
  return Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
}

function isOutsideText({ stateNode }: Fiber): boolean {
  return stateNode instanceof Element && !stateNode.matches(TEXT_SELECTOR);
}
