import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** One row of a divided Card that a virtualised list draws row by row. */
export function CardSegment({ isFirst, isLast, children }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.surface, borderColor: colors.outline },
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {!isFirst && <Divider bold />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, padding: spacing.lg, boxShadow: shadows.card },
  divided: { paddingVertical: spacing.xxs },
  segment: { borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: spacing.lg },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: spacing.md,
  },
});
