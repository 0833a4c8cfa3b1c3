import { StyleSheet } from 'react-native';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';
import { useColors } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius } from '../theme/tokens';

/** A round icon control, named by `label`. `isPlain` drops the disc, for use inside a row. */
export function IconButton({ icon, label, onPress, isPlain, isDisabled, tone }) {
  const colors = useColors();
  if (!label) {
    throw new Error(`IconButton with icon=${icon} needs a non-empty label`);
  }
  const disc = { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 };
  const enabledTone = tone ?? (isPlain ? 'secondary' : 'text');
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.button, !isPlain && disc]}
    >
      <Icon
        name={icon}
        size={isPlain ? 20 : 22}
        tone={isDisabled ? 'controlOutline' : enabledTone}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
