import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme, vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, use, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import {
  type ColorScheme,
  getColorVariableName,
  PALETTES,
  parseColorChannels,
  type ThemeColors,
} from '@/lib/theme';

interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: PALETTES.light },
  dark: { scheme: 'dark', colors: PALETTES.dark },
};

const COLOR_VARIABLES = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
};

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, PALETTES.light),
  dark: createNavigationTheme(DarkTheme, PALETTES.dark),
};

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  appearance: 'system' | ColorScheme;
  children: ReactNode;
}

/** Applies `appearance` to classes, `useTheme`, navigators, native controls and the status bar. */
export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    colorScheme.set(appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return (
    <ThemeContext value={THEMES[scheme]}>
      <NavigationThemeProvider value={NAVIGATION_THEMES[scheme]}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <ThemeVariables>
          <View className="flex-1 bg-background">{children}</View>
        </ThemeVariables>
      </NavigationThemeProvider>
    </ThemeContext>
  );
}

/** Defines the CSS variables behind the colour classes. Each root view needs it, a Modal's too. */
export function ThemeVariables({ children }: { children: ReactNode }): ReactElement {
  const { scheme } = useTheme();
  return (
    <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
      {children}
    </View>
  );
}

/** Returns the current scheme and its colours, for props that take no class. */
export function useTheme(): Theme {
  return use(ThemeContext);
}

function createColorVariables(colors: ThemeColors): ReturnType<typeof vars> {
  const entries = Object.entries(colors).map(([token, color]) => [
    getColorVariableName(token),
    parseColorChannels(color).join(' '),
  ]);
  return vars(Object.fromEntries(entries));
}

function createNavigationTheme(
  base: typeof DefaultTheme,
  colors: ThemeColors,
): typeof DefaultTheme {
  const { background, border, primary, text } = colors;
  return {
    ...base,
    colors: { ...base.colors, background, border, primary, text, card: background },
  };
}
