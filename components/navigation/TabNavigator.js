import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import MotionsScreen from '../../screens/library/MotionsScreen';
import ScreenBoundary from '../recovery/ScreenBoundary';
import DeferredScreen from './DeferredScreen';
import { TAB_ROUTES } from './routes';
import SkipToTabs from './SkipToTabs';
import TabBar from './TabBar';
import wrapScreen from './wrapScreen';

const Tabs = createBottomTabNavigator();

function MotionsTab() {
  return (
    <ScreenBoundary>
      <MotionsScreen />
    </ScreenBoundary>
  );
}

export default function TabNavigator() {
  return (
    <>
      <SkipToTabs />
      <Tabs.Navigator
        backBehavior="history"
        screenLayout={wrapScreen}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TAB_ROUTES.map(({ name, title }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={name === 'Motions' ? MotionsTab : DeferredScreen}
            options={{ title }}
          />
        ))}
      </Tabs.Navigator>
    </>
  );
}
