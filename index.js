import { AppRegistry } from 'react-native';

import appConfig from './app.json';
import { App } from './src/app/App';
import { getApiAddress } from './src/services/apiAddress';
import { camera } from './src/services/camera';
import { datePicker } from './src/services/datePicker';
import { haptics } from './src/services/haptics';
import { syncNativeAppearance } from './src/services/nativeAppearance';
import { createPushService } from './src/services/push';

const apiAddress = getApiAddress();
const services = {
  apiAddress,
  push: createPushService({ apiAddress }),
  camera,
  datePicker,
  haptics,
};

function PhoneApp() {
  return <App services={services} />;
}

syncNativeAppearance();
AppRegistry.registerComponent(appConfig.name, () => PhoneApp);
