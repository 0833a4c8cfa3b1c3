import { AppRoot } from './AppRoot';
import { features } from './features';
import { registerFeatures } from './registry';

const registry = registerFeatures(features);

/** `services` is `{apiAddress, push, camera, datePicker, haptics}`, chosen by the entry point. */
export function App({ services, initialRoute }) {
  return <AppRoot services={services} registry={registry} initialRoute={initialRoute} />;
}
