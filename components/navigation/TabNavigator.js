import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import MotionsScreen from '../../screens/library/MotionsScreen';
import DeferredScreen from './DeferredScreen';
import { TAB_ROUTES } from './routes';
import wrapScreen from './wrapScreen';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

export default function TabNavigator() {
  return (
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
          component={name === 'Motions' ? MotionsScreen : DeferredScreen}
          options={{ title }}
        />
      ))}
    </Tabs.Navigator>
  );
}
