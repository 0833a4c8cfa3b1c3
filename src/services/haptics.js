import { trigger } from 'react-native-haptic-feedback';

// The library's default options respect the phone's setting for haptic feedback.
export const haptics = {
  tap: () => trigger('selection'),
  success: () => trigger('notificationSuccess'),
  warning: () => trigger('notificationWarning'),
};
