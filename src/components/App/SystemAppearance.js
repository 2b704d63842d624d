import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from '../../theme';

/** Hides the splash screen, and matches the status bar and the window to the theme. */
export function SystemAppearance() {
  const { colors, isDark } = useTheme();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
