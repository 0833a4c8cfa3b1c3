import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthlyBarChart } from '../../../components/MonthlyBarChart';
import { Card, FigureRow, Row, Text } from '../../../design-system';
import { formatCompactMoney, formatMoney, formatMonth, joinParts } from '../../../utils';

/** What the dealer bought of one product in the last 12 months. */
export function PurchaseSummaryCard({ purchases, unit }) {
  const { t } = useTranslation('prices');
  const [selectedIndex, setSelectedIndex] = useState(null);
  const describeQty = (qty) => t('quantity', { qty, unit });
  const figures = [
    { label: t('purchases.qty'), value: describeQty(purchases.qty) },
    { label: t('purchases.amount'), value: formatCompactMoney(purchases.amount) },
    { label: t('purchases.averagePrice'), value: formatMoney(purchases.averagePrice) },
  ];
  const bars = purchases.months.map(({ month, qty }) => ({
    month,
    value: qty,
    description: describeQty(qty),
  }));
  const selectedBar = bars[selectedIndex];
  const hasOrders = purchases.orderCount > 0;
  const yearCaption = hasOrders
    ? t('purchases.orderCount', { count: purchases.orderCount })
    : t('purchases.none');

  return (
    <Card>
      <Row>
        <Text variant="bodyStrong" role="heading" grow>
          {t('purchases.title')}
        </Text>
        <Text variant="caption" tone="secondary">
          {selectedBar
            ? joinParts(formatMonth(selectedBar.month), selectedBar.description)
            : yearCaption}
        </Text>
      </Row>
      {hasOrders && (
        <>
          <FigureRow figures={figures} />
          <MonthlyBarChart
            bars={bars}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
            height={56}
          />
        </>
      )}
    </Card>
  );
}
