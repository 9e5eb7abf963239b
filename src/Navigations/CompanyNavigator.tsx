import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {memo, useMemo, type ComponentType, type ReactElement, type ReactNode} from 'react';
import {CrashGuard} from '../Components';
import Deferred from '../Components/layout/Deferred';
import {useCompany} from '../context/CompanyContext';
import {useColors} from '../hooks/useColors';
import {AreasContext} from './area';
import {areas} from './areas';
import Slot from './Slot';
import TabBar from './TabBar';
import {isTab, tabsFor} from './tabs';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

// `Area` has checked each screen against its route's parameters.
const screens = new Map(
  areas.flatMap(area => Object.entries(area.screens ?? {}) as [string, ComponentType][]),
);

type Layout = (screen: {children: ReactNode}) => ReactElement;

const atLaunch: Layout = ({children}) => <CrashGuard>{children}</CrashGuard>;

const afterTap: Layout = ({children}) => (
  <CrashGuard>
    <Deferred>{children}</Deferred>
  </CrashGuard>
);

const Tabs = (): ReactNode => (
  <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{headerShown: false}}>
    {tabsFor(useCompany()).map((name, index) => {
      const component = screens.get(name);
      const layout = index === 0 ? atLaunch : afterTap;
      return (
        component && <Tab.Screen key={name} name={name} component={component} layout={layout} />
      );
    })}
  </Tab.Navigator>
);

const CompanyNavigator = (): ReactNode => {
  const company = useCompany();
  const {page} = useColors();
  const theme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background: page}}),
    [page],
  );
  return (
    <AreasContext value={areas}>
      <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
        <Stack.Navigator
          screenLayout={afterTap}
          screenOptions={{headerShown: false, cardStyle: {flex: 1}}}>
          <Stack.Screen name="Tabs" component={Tabs} layout={atLaunch} />
          {[...screens]
            .filter(([name]) => !isTab(company, name))
            .map(([name, component]) => (
              // Another record gets a screen of its own, so no state carries over from the last.
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                getId={({params}) => JSON.stringify(params)}
              />
            ))}
        </Stack.Navigator>
        <Slot name="companion" />
      </NavigationContainer>
    </AreasContext>
  );
};

export default memo(CompanyNavigator);
