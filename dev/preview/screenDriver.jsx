import { flushSync } from 'react-dom';
import { erasePersistedCache } from '../../src/api/persistedCache';
import { App } from '../../src/app/App';
import { TAB_ROUTES } from '../../src/hooks';
import { i18n } from '../../src/i18n';
import { Route } from '../../src/routes';
import { setAppearance, setLanguage } from '../../src/stores/preferences';
import { useSessionStore } from '../../src/stores/session';
import { services } from './services';

function toStackRoute({ name, params }) {
  return TAB_ROUTES.includes(name)
    ? { name: Route.Tabs, params: { screen: name, params } }
    : { name, params };
}

/** Lets e2e/screens open any route, and change its language and theme, without a page load. */
export function createScreenDriver(root) {
  const missingKeys = new Set();
  i18n.options.saveMissing = true;
  i18n.on('missingKey', (_languages, _namespace, key, text) => {
    if (text === key) {
      missingKeys.add(key);
    }
  });

  return {
    /** Restarts the app on `route` with nothing cached. Signed out, `token` and `user` are null. */
    async openRoute({ route, token, user }) {
      flushSync(() => root.render(null));
      await erasePersistedCache();
      missingKeys.clear();
      setLanguage('en');
      useSessionStore.setState({ token, user });
      flushSync(() => root.render(<App services={services} initialRoute={toStackRoute(route)} />));
    },
    setPreferences({ appearance, language }) {
      setAppearance(appearance);
      setLanguage(language);
    },
    listMissingKeys: () => [...missingKeys],
  };
}
