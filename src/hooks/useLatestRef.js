import { useLayoutEffect, useRef } from 'react';

/** A ref to the latest `value`, for callbacks that outlive the render that created them. */
export function useLatestRef(value) {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
