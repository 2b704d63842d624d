import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from './palettes';

const ThemeContext = createContext(lightTheme);

/** @param {{appearance?: 'system' | 'light' | 'dark', children: import('react').ReactNode}} props */
export function ThemeProvider({ appearance = 'system', children }) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

/** @returns {typeof lightTheme} */
export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * Returns a hook that gives the styles for the current theme. They are built once per theme.
 * @template Styles
 * @param {(theme: typeof lightTheme) => Styles} buildStyles
 * @returns {() => Styles}
 */
export function createStyles(buildStyles) {
  const stylesByTheme = new Map();

  function getStyles(theme) {
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    return stylesByTheme.get(theme);
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
