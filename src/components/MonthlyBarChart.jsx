import { StyleSheet, View } from 'react-native';
import { Row, spacing, Text, Touchable, useColors } from '../design-system';
import { formatMonth, formatShortMonthName, joinParts } from '../utils';

const MIN_BAR_HEIGHT = 3;
// Counted back from the current month, which always has a label.
const LABEL_INTERVAL = 2;

/**
 * One bar for each `{month, value, description}`; a value may be a money string, since it only sets
 * a height. A tap selects a bar and a second tap clears it: `onSelect(index | null)`.
 */
export function MonthlyBarChart({ bars, selectedIndex, onSelect, height = 96 }) {
  const colors = useColors();
  const lastIndex = bars.length - 1;
  const maxValue = Math.max(...bars.map(({ value }) => Number(value)), 1);

  function renderBar({ month, value, description }, index) {
    const isSelected = index === selectedIndex;
    const fill = index === (selectedIndex ?? lastIndex) ? colors.primary : colors.primaryMuted;
    const barStyle = {
      height: Math.max((Number(value) / maxValue) * height, MIN_BAR_HEIGHT),
      backgroundColor: Number(value) > 0 || isSelected ? fill : colors.outline,
    };
    return (
      <Touchable
        key={month}
        label={joinParts(formatMonth(month), description)}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(isSelected ? null : index)}
        style={styles.column}
      >
        <View style={[styles.bar, barStyle]} />
        <Text
          variant="caption"
          tone="secondary"
          align="center"
          allowFontScaling={false}
          style={styles.label}
        >
          {(lastIndex - index) % LABEL_INTERVAL === 0 ? formatShortMonthName(month) : ' '}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row role="radiogroup" gap="none" align="stretch">
      {bars.map(renderBar)}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0, justifyContent: 'flex-end', gap: spacing.xs },
  bar: { marginHorizontal: '13%', borderRadius: spacing.xs + 1 },
  // A label is wider than its bar; the neighbouring bars have none.
  label: { marginHorizontal: -spacing.sm, height: 17 },
});
