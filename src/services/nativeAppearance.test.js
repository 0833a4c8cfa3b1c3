import { Appearance } from 'react-native';
import { setAppearance } from '../stores/preferences';
import { syncNativeAppearance } from './nativeAppearance';

it.each([
  ['dark', 'dark'],
  ['system', 'auto'],
])('sets the native colour scheme for appearance=%s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  setAppearance('light');
  const unsubscribe = syncNativeAppearance();

  setAppearance(appearance);

  unsubscribe();
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
