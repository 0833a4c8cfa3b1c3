import { TextInput } from 'react-native';
import { createPushService } from '../../src/services/push';
import { camera } from './camera';
import { datePicker } from './datePicker';
import { haptics } from './haptics';

// BottomSheetTextInput calls this on blur, and react-native-web has it only under its old name.
TextInput.State.currentlyFocusedInput ??= () => TextInput.State.currentlyFocusedField();

const apiAddress = `${window.location.origin}/api`;

export const services = {
  apiAddress,
  push: createPushService({ apiAddress }),
  camera,
  datePicker,
  haptics,
};
