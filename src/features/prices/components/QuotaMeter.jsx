import { useTranslation } from 'react-i18next';
import { KeyValue, Meter, Stack, Text } from '../../../design-system';

/** How much of a special price's quota is left. */
export function QuotaMeter({ qty, remainingQty }) {
  const { t } = useTranslation('prices');
  return (
    <Stack gap="sm">
      <KeyValue label={t('quota')} value={t('quotaLeft', { qty, remainingQty })} />
      <Meter segments={[{ value: remainingQty, tone: 'info' }]} total={qty} />
      {remainingQty < qty && (
        <Text variant="caption" tone="secondary">
          {t('quotaHint')}
        </Text>
      )}
    </Stack>
  );
}
