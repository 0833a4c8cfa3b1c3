import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { App } from '../../src/app/App';
import { createPushService } from '../../src/services/push';
import { camera } from './camera';
import { datePicker } from './datePicker';
import { loadFonts } from './fonts';
import { haptics } from './haptics';

// BottomSheetTextInput calls this on blur, and react-native-web has it only under its old name.
TextInput.State.currentlyFocusedInput ??= () => TextInput.State.currentlyFocusedField();

const apiAddress = `${window.location.origin}/api`;
const services = {
  apiAddress,
  push: createPushService({ apiAddress }),
  camera,
  datePicker,
  haptics,
};

loadFonts().then(() =>
  createRoot(document.getElementById('root')).render(<App services={services} />),
);
