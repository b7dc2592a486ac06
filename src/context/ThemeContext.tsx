import {createContext, useContext, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {darkTheme, lightTheme, type Theme} from '../utils/theme';

export type ThemePreference = 'dark' | 'light' | 'system';

const ThemeContext = createContext(darkTheme);

interface Props {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({preference, children}: Props): ReactElement {
  const system = useColorScheme();
  const scheme = preference === 'system' ? system : preference;
  return (
    <ThemeContext value={scheme === 'light' ? lightTheme : darkTheme}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme, and returns the hook that picks the current one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const dark = StyleSheet.create(build(darkTheme));
  const light = StyleSheet.create(build(lightTheme));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
