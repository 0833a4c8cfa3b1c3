import { Linking } from 'react-native';
import { i18n } from '../i18n';
import { showErrorToast } from './toast';

/** An `onPress` that opens the dialler, or undefined when there is no `phone`. */
export function createCallHandler(phone) {
  if (!phone) {
    return undefined;
  }
  return () =>
    Linking.openURL(`tel:${phone}`).catch(() => showErrorToast(i18n.t('callFailed', { phone })));
}
