import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TAB_ROUTES, useCanOpenRoute, useFeatureRegistry } from '../hooks';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };
const EMPTY_PARAMS = {};

const renderTabBar = (props) => <TabBar {...props} />;

export function MainTabs() {
  const { screens } = useFeatureRegistry();
  const canOpenRoute = useCanOpenRoute();
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      {TAB_ROUTES.filter(canOpenRoute).map((name) => (
        <Tab.Screen key={name} name={name} component={screens[name]} initialParams={EMPTY_PARAMS} />
      ))}
    </Tab.Navigator>
  );
}
