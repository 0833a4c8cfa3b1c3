import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Callout, FigureRow, radius, Stack, useColors } from '../../../design-system';
import { describeError, formatMoney, isPositiveMoney } from '../../../utils';
import { PriceEffectNotice } from './PriceEffectNotice';

/** The list price, today's price and the server's discount, under the form's price field. */
export function PricePreview({ kind, preview, hasFieldError }) {
  const { t } = useTranslation('prices');
  const colors = useColors();
  const { data, isCurrent, error } = preview;
  if (error?.isRefusal) {
    return <Callout tone="error" message={describeError(error)} />;
  }
  if (!data) {
    return error ? <Callout tone="neutral" message={t('previewUnavailable')} /> : null;
  }

  const { discountPercent } = data;
  const figures = [
    { label: t('priceSources.list'), value: formatMoney(data.listPrice) },
    { label: t('priceToday'), value: formatMoney(data.currentPrice) },
    {
      label: t('discountLabel'),
      value: discountPercent ? `${discountPercent.replace('-', '−')}%` : '—',
      tone: isCurrent && isPositiveMoney(discountPercent) ? 'success' : 'secondary',
    },
  ];
  return (
    <Stack gap="sm" aria-live="polite">
      <Stack padding="md" style={[styles.figures, { backgroundColor: colors.background }]}>
        <FigureRow figures={figures} />
      </Stack>
      {!hasFieldError && <PriceEffectNotice kind={kind} comparison={data} />}
      {data.pendingPrice ? (
        <Callout tone="warning" icon="clock-outline" message={t('alreadyInReview', data)} />
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  figures: { borderRadius: radius.field },
});
