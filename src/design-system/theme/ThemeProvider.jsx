import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, useTheme } from 'react-native-paper';
import { usePreferenceStore } from '../../stores/preferences';
import { darkColors, lightColors } from './tokens';
import { typography } from './typography';

function createTheme(isDark) {
  const paperTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const navigationTheme = isDark ? DarkTheme : DefaultTheme;
  const colors = isDark ? darkColors : lightColors;
  return {
    ...paperTheme,
    colors: {
      ...paperTheme.colors,
      ...colors,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      outlineVariant: colors.outline,
    },
    fonts: { ...paperTheme.fonts, ...typography },
    navigation: {
      ...navigationTheme,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.outline,
        notification: colors.count,
      },
    },
  };
}

/** Provides one theme, which holds Paper's values, ours, and React Navigation's (`navigation`). */
export function ThemeProvider({ children }) {
  const appearance = usePreferenceStore((state) => state.appearance);
  const phoneAppearance = useColorScheme();
  const isDark = (appearance === 'system' ? phoneAppearance : appearance) === 'dark';
  const theme = useMemo(() => createTheme(isDark), [isDark]);
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}

export const useColors = () => useTheme().colors;

/** The `{foreground, background}` colours of a tone. */
export function useToneColors(tone) {
  const colors = useColors();
  return { foreground: colors[tone], background: colors[`${tone}Container`] };
}
