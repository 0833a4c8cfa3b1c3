import { useIsNarrowWindow } from '../../hooks';

/** Returns `icon`, or nothing on a phone so narrow that a row with a button needs the room. */
export const useRowIcon = (icon) => (useIsNarrowWindow() ? undefined : icon);
