import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_ICON = 360;

/** Returns `icon`, or nothing on a phone so narrow that a row with a button needs the room. */
export const useRowIcon = (icon) =>
  useWindowDimensions().width >= MIN_WIDTH_FOR_ICON ? icon : undefined;
