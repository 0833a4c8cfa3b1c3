import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useLatestRef } from './useLatestRef';

/** While `isActive`, Android's back button calls `onBack` and does not navigate. */
export function useHardwareBack(isActive, onBack) {
  const onBackRef = useLatestRef(onBack);
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, onBackRef]);
}
