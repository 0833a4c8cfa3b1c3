import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows, spacing } from '../theme/tokens';
import { Button } from './Button';

/** The room that scrolling content leaves at its end for a FloatingButton. */
export const FLOATING_BUTTON_CLEARANCE = 72;

/** The create button, over the bottom right corner of its parent. */
export function FloatingButton({ icon = 'plus', ...buttonProps }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { bottom: insets.bottom + spacing.lg }]}>
      <Button icon={icon} style={!buttonProps.isDisabled && styles.shadow} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: spacing.lg },
  shadow: { boxShadow: shadows.floating },
});
