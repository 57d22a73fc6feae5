import {
  createNavigationContainerRef,
  DefaultTheme,
  getPathFromState,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ScreenRecovery } from '../components/ui/Recovery';
import { colors } from '../constants';
import { useReduceMotion } from '../hooks/common/useReduceMotion';
import { setCurrentRoute } from '../store/currentRoute';

const Stack = createStackNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };

export const rootNavigation = createNavigationContainerRef();

const noteRoute = () => setCurrentRoute(rootNavigation.getCurrentRoute());

/**
 * On the web, screens live under /app/, clear of the API's paths. One without a `path` depends on
 * a draft in memory, so it shares the home screen's address, and a reload leads home.
 */
function webLinking([home, ...others]) {
  const linked = others.filter(({ path }) => path);
  return {
    prefixes: [],
    config: {
      initialRouteName: home.name,
      screens: {
        [home.name]: '',
        ...Object.fromEntries(linked.map(({ name, path }) => [name, `app/${path}`])),
      },
    },
    getPathFromState: (state, config) => {
      const current = state.routes[state.index ?? state.routes.length - 1];
      return [home, ...linked].some(({ name }) => name === current.name)
        ? getPathFromState(state, config)
        : '/';
    },
  };
}

/** A stack of `{ name, component, path, options }`, the first of which is its home. */
export function ScreenStack({ screens, layout, children }) {
  const { t } = useTranslation();
  const [ready, setReady] = useState(false);
  const still = useReduceMotion();
  const linking = useMemo(
    () => (Platform.OS === 'web' ? webLinking(screens) : undefined),
    [screens],
  );
  const homeButton = layout ? 'menu' : null;
  return (
    <NavigationContainer
      ref={rootNavigation}
      onReady={() => {
        noteRoute();
        setReady(true);
      }}
      onStateChange={noteRoute}
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator
        layout={layout}
        screenLayout={({ route, children: screen }) => (
          <ScreenRecovery leading={route.name === screens[0].name ? homeButton : 'back'}>
            {screen}
          </ScreenRecovery>
        )}
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          ...(still && { animation: 'none' }),
        }}
      >
        {screens.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      {ready && children}
    </NavigationContainer>
  );
}
