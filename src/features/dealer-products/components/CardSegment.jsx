import { StyleSheet, View } from 'react-native';
import { Divider, radius, spacing, useColors } from '../../../design-system';

/** One row of a card that a virtualised list draws in pieces. */
export function CardSegment({ isFirst, isLast, children }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.surface, borderColor: colors.outline },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider bold />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: spacing.lg },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: spacing.md,
  },
});
