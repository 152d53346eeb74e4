import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo} from 'react';
import {HomeScreen} from '../screens/home/HomeScreen';
import {JobsScreen} from '../screens/jobs/JobsScreen';
import {RegistersScreen} from '../screens/registers/RegistersScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {useColors} from '../theme/ThemeContext';
import {BackgroundWork} from './BackgroundWork';
import {ROUTES} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator();
const Stack = createStackNavigator();

const renderTabBar = props => <TabBar {...props} />;

function TabNavigator() {
  return (
    <>
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenOptions={{headerShown: false}}>
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Jobs" component={JobsScreen} />
        <Tabs.Screen name="Registers" component={RegistersScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <BackgroundWork />
    </>
  );
}

export function RootNavigator() {
  const {background} = useColors();
  const theme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}),
    [background],
  );
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{headerShown: false, cardStyle: {flex: 1}}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(ROUTES).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
