import { Appearance } from 'react-native';
import { usePreferenceStore } from '../stores/preferences';

/**
 * Makes what the platform draws (the date dialog, dropdowns and text menus) follow the
 * appearance chosen in the app. Returns an unsubscribe function.
 */
export function syncNativeAppearance() {
  return usePreferenceStore.subscribe(({ appearance }, previousState) => {
    if (appearance !== previousState.appearance) {
      Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
    }
  });
}
