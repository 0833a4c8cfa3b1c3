import { useCallback, useMemo, useState } from 'react';

/** The state of one sheet, passed as its `sheet` prop. `open(value)` stores what it is about. */
export function useSheet() {
  const [state, setState] = useState({ isOpen: false, value: undefined });
  const open = useCallback((value) => setState({ isOpen: true, value }), []);
  const close = useCallback(() => setState((current) => ({ ...current, isOpen: false })), []);
  return useMemo(() => ({ ...state, open, close }), [state, open, close]);
}
