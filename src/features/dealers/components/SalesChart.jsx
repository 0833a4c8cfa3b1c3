import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthlyBarChart } from '../../../components/MonthlyBarChart';
import { Card, Row, Stack, Text } from '../../../design-system';
import { formatWholeMoney, joinParts } from '../../../utils';

/** Twelve months of orders. The figures are the selected month's, or else the year's. */
export function SalesChart({ sales }) {
  const { t } = useTranslation('dealers');
  const [selectedIndex, setSelectedIndex] = useState(null);
  const selectedMonth = sales.months[selectedIndex];
  const period = selectedMonth ?? sales;
  const describeCount = ({ orderCount }) => t('sales.orderCount', { count: orderCount });
  const bars = sales.months.map((month) => ({
    month: month.month,
    value: month.total,
    description: joinParts(formatWholeMoney(month.total), describeCount(month)),
  }));

  return (
    <Card>
      <Stack gap="xxs">
        <Row>
          <Text variant="caption" tone="secondary" grow>
            {selectedMonth ? t('sales.month', { month: selectedMonth.month }) : t('sales.year')}
          </Text>
          <Text variant="caption" tone="secondary">
            {describeCount(period)}
          </Text>
        </Row>
        <Text variant="amountLarge">{formatWholeMoney(period.total)}</Text>
      </Stack>
      {sales.orderCount > 0 && (
        <MonthlyBarChart bars={bars} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      )}
    </Card>
  );
}
