import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useDevice } from '../../hooks/useDevice';
import { useSessionState } from '../../hooks/useSession';
import { useTheme } from '../../theme';

/** Hides the splash screen, and matches the status bar, window and system dialogs to the theme. */
export function SystemAppearance() {
  const { colors, isDark } = useTheme();
  const { setAppearance } = useDevice();
  const appearance = useSessionState((state) => state.appearance);

  useEffect(() => {
    hideSplashScreen();
  }, []);

  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  useEffect(() => {
    setAppearance(appearance);
  }, [setAppearance, appearance]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
