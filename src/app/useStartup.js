import { useEffect, useState } from 'react';
import { monitorConnectivity } from '../api/connectivity';
import { setApiAddress } from '../api/http';
import { erasePersistedCache } from '../api/persistedCache';
import { findPhoneLanguage, i18n } from '../i18n';
import { usePreferenceStore } from '../stores/preferences';
import { useSessionStore } from '../stores/session';

function applyLanguage({ language }) {
  return i18n.changeLanguage(language === 'system' ? findPhoneLanguage() : language);
}

function eraseCacheWithoutSession({ token }) {
  return token ? undefined : erasePersistedCache();
}

async function restoreStores() {
  await Promise.all([useSessionStore.persist.rehydrate(), usePreferenceStore.persist.rehydrate()]);
}

/** Starts the app-wide subscriptions and restores the stores. Returns whether that has finished. */
export function useStartup(apiAddress) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    setApiAddress(apiAddress);
    // Restoring a store notifies its subscribers, so these also apply the restored state.
    const stopFunctions = [
      monitorConnectivity(),
      usePreferenceStore.subscribe(applyLanguage),
      useSessionStore.subscribe(eraseCacheWithoutSession),
    ];
    restoreStores().then(() => setIsReady(true));
    return () => stopFunctions.forEach((stop) => stop());
  }, [apiAddress]);

  return isReady;
}
