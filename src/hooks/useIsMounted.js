import { useCallback, useEffect, useRef } from 'react';

/** Returns `isMounted()`, for callbacks that can run after the component has unmounted. */
export function useIsMounted() {
  const isMountedRef = useRef(true);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return useCallback(() => isMountedRef.current, []);
}
