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

/** Returns the hook that gives the current theme's style sheet, which is built when first used. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets: {dark?: Styles; light?: Styles} = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.dark ? 'dark' : 'light'] ??= StyleSheet.create(build(theme)));
  };
}
