import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { isMenuRoute } from '../components/Project/menuSections';
import { OverlayProvider } from '../components/ui';
import { useTheme } from '../theme';

const Stack = createNativeStackNavigator();

const PANNABLE_ROUTES = ['SprintAnalytics', 'ReleaseAnalytics', 'ImageViewer'];

const getScreenOptions = ({ route }) => ({
  headerShown: false,
  // The menu's screens are siblings, so one replaces another without sliding.
  ...(isMenuRoute(route.name) && { animation: 'fade', animationDuration: 150 }),
  // From iOS 26, a swipe to the right anywhere goes back, and would take a chart's or image's pan.
  ...(PANNABLE_ROUTES.includes(route.name) && { fullScreenGestureEnabled: false }),
});

/**
 * @param {object} props
 * @param {Record<string, import('react').ComponentType>} props.routes Screens by route name.
 * @param {{name: string, params?: object}[]} props.initialStack
 * @param {(stack: {name: string, params?: object}[]) => void} [props.onStackChange]
 * @param {import('react').ReactNode} [props.children] Mounted beside the screens.
 */
export function StackNavigator({ routes, initialStack, onStackChange, children }) {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark]
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={{ routes: initialStack }}
      onStateChange={(state) => state && onStackChange?.(state.routes)}>
      <OverlayProvider>
        <Stack.Navigator screenOptions={getScreenOptions}>
          {Object.entries(routes).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {children}
      </OverlayProvider>
    </NavigationContainer>
  );
}
