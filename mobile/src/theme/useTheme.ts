import { useContext } from 'react';
import { type StyleSheet, useColorScheme } from 'react-native';

import { AppearanceContext } from './AppearanceContext';
import { darkTheme, lightTheme, type Theme } from './colors';

export function useTheme(): Theme {
  const preference = useContext(AppearanceContext);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? darkTheme : lightTheme;
}

/** Returns a hook for styles that depend on the theme. Both variants are built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = buildStyles(lightTheme);
  const darkStyles = buildStyles(darkTheme);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
