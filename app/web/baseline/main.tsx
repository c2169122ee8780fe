// The benchmark's baseline: the app's navigators around empty screens.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { Text } from 'react-native';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const Empty = (): ReactNode => <Text testID="empty">Empty</Text>;

function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      {['Home', 'Bills', 'Report', 'Offices', 'More'].map(name => (
        <Tab.Screen key={name} name={name} component={Empty} />
      ))}
    </Tab.Navigator>
  );
}

createRoot(document.getElementById('root')!).render(
  <NavigationContainer>
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
    </Stack.Navigator>
  </NavigationContainer>,
);

navigator.serviceWorker.register('/service-worker.js');
