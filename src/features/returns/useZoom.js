import { useWindowDimensions } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;
const TOGGLED_SCALE = 2.5;

/** The gesture and the animated style of a view that fills the window and can be zoomed. */
export function useZoom() {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  // Keeps the view's edges outside the window at the current scale.
  const limitOffset = ({ x, y }) => {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    return {
      x: clamp(x, -width * overflow, width * overflow),
      y: clamp(y, -height * overflow, height * overflow),
    };
  };
  const toggleZoom = () => {
    'worklet';
    offset.set(limitOffset(offset.get()));
    scale.set(withTiming(scale.get() > 1 ? 1 : TOGGLED_SCALE));
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { x, y } = limitOffset(offset.get());
      offset.set({ x: x + changeX, y: y + changeY });
    },
  });
  const doubleTap = useTapGesture({ numberOfTaps: 2, maxDistance: 20, onActivate: toggleZoom });

  const style = useAnimatedStyle(() => {
    const [{ x, y }, currentScale] = [limitOffset(offset.get()), scale.get()];
    return { transform: [{ translateX: x }, { translateY: y }, { scale: currentScale }] };
  });
  return { gesture: useSimultaneousGestures(pinch, pan, doubleTap), style, toggleZoom };
}
