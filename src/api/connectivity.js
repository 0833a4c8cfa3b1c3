import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { checkHealth, subscribeToApiErrors } from './http';

const HEALTH_TIMEOUT_MS = 5000;
const HEALTH_INTERVAL_MS = 3000;

// NetInfo's own reachability test calls a Google address. Only our server matters here.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Keeps the online state: the phone has a connection and the API answers. After a request gets no
 * response, the health check is polled until it passes. Returns a function that stops monitoring.
 */
export function monitorConnectivity() {
  let isConnected = true;
  let isReachable = true;
  let isChecking = false;
  let isStopped = false;
  let timer;

  const publishState = () => onlineManager.setOnline(isConnected && isReachable);

  async function checkServer() {
    if (isChecking || !isConnected) {
      return;
    }
    clearTimeout(timer);
    isChecking = true;
    isReachable = await checkHealth(HEALTH_TIMEOUT_MS);
    isChecking = false;
    if (!isStopped) {
      publishState();
      timer = isReachable ? undefined : setTimeout(checkServer, HEALTH_INTERVAL_MS);
    }
  }

  // Removes TanStack Query's default listener, so that this monitor is the only writer.
  onlineManager.setEventListener(() => undefined);
  publishState();

  const unsubscribeNetInfo = NetInfo.addEventListener((state) => {
    isConnected = state.isConnected !== false;
    publishState();
    if (!isReachable) {
      checkServer();
    }
  });
  const unsubscribeErrors = subscribeToApiErrors((error) => {
    if (error.status === undefined) {
      checkServer();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribeNetInfo();
    unsubscribeErrors();
    appStateSubscription.remove();
  };
}

const subscribeToOnlineState = (listener) => onlineManager.subscribe(listener);

export const useIsOnline = () =>
  useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
