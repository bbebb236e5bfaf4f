import memoize from 'lodash/memoize';
import { createContext, useContext, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { themesByColorScheme, type Theme } from './theme';

const ThemeContext = createContext(themesByColorScheme.light);

/** Follows the system's color scheme. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={themesByColorScheme[colorScheme]}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

type StyleFactory<Styles> = (theme: Theme) => Styles;

const getMemoizedFactory = memoize(
  <Styles,>(createStyles: StyleFactory<Styles>): StyleFactory<Styles> =>
    memoize(createStyles),
);

/** Calls the module-level `createStyles` once per theme, for all component instances. */
export function useThemedStyles<Styles>(
  createStyles: StyleFactory<Styles>,
): Styles {
  return getMemoizedFactory(createStyles)(useTheme());
}
