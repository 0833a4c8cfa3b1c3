import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';
import { SheetHost } from '../design-system';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };
const DOCUMENT_TITLE = { enabled: false };
// So that a screen can always read `route.params`.
const EMPTY_PARAMS = {};

function createInitialState(routeNames, initialRoute) {
  if (!routeNames.includes(initialRoute?.name)) {
    return undefined;
  }
  const isRoot = initialRoute.name === routeNames[0];
  return { routes: isRoot ? [initialRoute] : [{ name: routeNames[0] }, initialRoute] };
}

/** A navigation tree over `screens` (route name to screen). The first is the root of its stack. */
export function StackRoot({ screens, initialRoute, children }) {
  const theme = useTheme();
  return (
    <NavigationContainer
      theme={theme.navigation}
      initialState={createInitialState(Object.keys(screens), initialRoute)}
      documentTitle={DOCUMENT_TITLE}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              initialParams={EMPTY_PARAMS}
            />
          ))}
        </Stack.Navigator>
      </SheetHost>
      {children}
    </NavigationContainer>
  );
}
