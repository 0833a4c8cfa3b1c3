import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** Whether the phone is so narrow that rows and tiles must give up some detail. */
export const useIsNarrowWindow = () => useWindowDimensions().width < NARROW_WINDOW_WIDTH;
