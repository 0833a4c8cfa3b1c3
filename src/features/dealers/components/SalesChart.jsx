import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Row, spacing, Stack, Text, Touchable, useColors } from '../../../design-system';
import { formatMonth, formatShortMonthName, formatWholeMoney, joinParts } from '../../../utils';

const CHART_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
// Counted back from the current month, which always has a label.
const LABEL_INTERVAL = 2;

function MonthBar({ month, maxTotal, hasLabel, isHighlighted, isSelected, onPress }) {
  const { t } = useTranslation('dealers');
  const colors = useColors();
  const ratio = maxTotal > 0 ? Number(month.total) / maxTotal : 0;
  const fill = isHighlighted ? colors.primary : colors.primaryMuted;
  const barStyle = {
    height: Math.max(ratio * CHART_HEIGHT, MIN_BAR_HEIGHT),
    backgroundColor: month.orderCount > 0 || isSelected ? fill : colors.outline,
  };
  return (
    <Touchable
      label={joinParts(
        formatMonth(month.month),
        formatWholeMoney(month.total),
        t('sales.orderCount', { count: month.orderCount }),
      )}
      aria-selected={isSelected}
      onPress={onPress}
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
        {hasLabel ? formatShortMonthName(month.month) : ' '}
      </Text>
    </Touchable>
  );
}

/** Twelve months of orders. A tap on a bar shows that month's figures, and a second the year's. */
export function SalesChart({ sales }) {
  const { t } = useTranslation('dealers');
  const [selectedIndex, setSelectedIndex] = useState(null);
  const selectedMonth = sales.months[selectedIndex];
  const { total, orderCount } = selectedMonth ?? sales;
  const lastIndex = sales.months.length - 1;
  const maxTotal = Math.max(...sales.months.map((month) => Number(month.total)));

  return (
    <Card>
      <Stack gap="xxs">
        <Row>
          <Text variant="caption" tone="secondary" grow>
            {selectedMonth ? t('sales.month', { month: selectedMonth.month }) : t('sales.year')}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('sales.orderCount', { count: orderCount })}
          </Text>
        </Row>
        <Text variant="amountLarge">{formatWholeMoney(total)}</Text>
      </Stack>
      {sales.orderCount > 0 && (
        <Row gap="none" align="stretch">
          {sales.months.map((month, index) => (
            <MonthBar
              key={month.month}
              month={month}
              maxTotal={maxTotal}
              hasLabel={(lastIndex - index) % LABEL_INTERVAL === 0}
              isHighlighted={index === (selectedIndex ?? lastIndex)}
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index === selectedIndex ? null : index)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0, justifyContent: 'flex-end', gap: spacing.xs },
  bar: { marginHorizontal: '13%', borderRadius: spacing.xs + 1 },
  // A label is wider than its bar; the neighbouring bars have none.
  label: { marginHorizontal: -spacing.sm, height: 17 },
});
