import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';

const listeners = new Set();
let isConnected = true;

export function resetConnection() {
  isConnected = true;
  NetInfo.addEventListener.mockImplementation((listener) => {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  });
}

/** Turns the phone's connection on or off, before or after rendering. */
export function setConnected(nextIsConnected) {
  isConnected = nextIsConnected;
  return act(() => listeners.forEach((listener) => listener({ isConnected })));
}
