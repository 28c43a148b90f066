import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ROUTES } from '../constants/routes';
import { getRoutes } from './routes';
import { TabBar } from './TabBar';
import { TAB_NAMES } from './tabs';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };

function Tabs({ routes }) {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} name={name} component={routes.find((route) => route.name === name).component} />
      ))}
    </Tab.Navigator>
  );
}

/** Registers only the screens that `account` may open. `account` is null while signed out. */
export function AppNavigator({ account }) {
  const routes = getRoutes(account);
  const needsBankAccount = account?.carrier?.company?.bankAccount === null;

  return (
    <Stack.Navigator
      // A navigator reads initialRouteName only when it mounts, so onboarding ends with a new one.
      key={account?.carrier?.id}
      screenOptions={SCREEN_OPTIONS}
      initialRouteName={needsBankAccount ? ROUTES.Verification : undefined}
    >
      {account?.carrier ? <Stack.Screen name={ROUTES.Tabs}>{() => <Tabs routes={routes} />}</Stack.Screen> : null}
      {routes
        .filter(({ name }) => !TAB_NAMES.includes(name))
        .map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
    </Stack.Navigator>
  );
}
