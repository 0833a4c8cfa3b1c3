import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { OptionalTouchable } from '../basics/Touchable';
import { useColors } from '../theme/ThemeProvider';
import { radius, shadows, spacing } from '../theme/tokens';

function insertDividers(children) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider bold />}
      {child}
    </Fragment>
  ));
}

/** A bordered surface. `isDivided` draws lines between children that pad themselves, as rows do. */
export function Card({ gap = 'md', isDivided, onPress, label, style, children }) {
  const colors = useColors();
  return (
    <OptionalTouchable
      onPress={onPress}
      label={label}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.outline },
        isDivided ? styles.divided : { gap: spacing[gap] },
        style,
      ]}
    >
      {isDivided ? insertDividers(children) : children}
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, padding: spacing.lg, boxShadow: shadows.card },
  divided: { paddingVertical: spacing.xxs },
});
