import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useServices } from '../../services/context';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { damping: 30, stiffness: 420, mass: 0.7 };

/** The base of every control: a spring and a haptic tick. `onPress` receives no arguments. */
export function Touchable({ onPress, label, role = 'button', isDisabled, style, ...props }) {
  const { haptics } = useServices();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * 0.2,
    transform: [{ scale: 1 - pressProgress.get() * 0.02 }],
  }));

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={[style, pressStyle]}
      {...props}
    />
  );
}

/** A Touchable when it has `onPress`, and a plain view otherwise. */
export function OptionalTouchable({ onPress, style, children, ...props }) {
  return onPress ? (
    <Touchable onPress={onPress} style={style} {...props}>
      {children}
    </Touchable>
  ) : (
    <View style={style}>{children}</View>
  );
}
