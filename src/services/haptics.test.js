import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['tap', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])("plays %s as the system's %s feedback", (method, feedbackType) => {
  haptics[method]();

  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
