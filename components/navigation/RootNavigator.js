import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { NewMotionsProvider } from '../../context/NewMotionsContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import useDeferredScreens from '../../hooks/navigation/useDeferredScreens';
import { createDeepLinkOptions } from './deepLinks';
import DeferredScreen from './DeferredScreen';
import { STACK_ROUTES } from './routes';
import TabNavigator from './TabNavigator';
import wrapScreen from './wrapScreen';

const Stack = createStackNavigator();
// Without flex, a card on the web grows with its content and its lists cannot scroll.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const DOCUMENT_TITLE = {
  formatter: (options) => [options?.title, 'Crossbench'].filter(Boolean).join(' · '),
};

export default function RootNavigator() {
  const { scheme, colors } = useTheme();
  const { api } = useServices();
  const [deepLinkOptions] = useState(() => createDeepLinkOptions(api.baseUrl));
  // Starts the download now, so that the first tap does not wait for it.
  useDeferredScreens();

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  return (
    <NavigationContainer
      theme={theme}
      linking={deepLinkOptions}
      documentTitle={DOCUMENT_TITLE}
      onReady={hideSplashScreen}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NewMotionsProvider>
        <Stack.Navigator screenLayout={wrapScreen} screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {STACK_ROUTES.map(({ name, title }) => (
            <Stack.Screen key={name} name={name} component={DeferredScreen} options={{ title }} />
          ))}
        </Stack.Navigator>
      </NewMotionsProvider>
    </NavigationContainer>
  );
}
