import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text } from '../../../design-system';
import { formatMoney } from '../../../utils';

function ComparisonRow({ label, oldValue, newValue }) {
  const { t } = useTranslation('dealers');
  const isChanged = oldValue !== newValue;
  const description = isChanged
    ? t('terms.fromTo', { label, oldValue, newValue })
    : t('terms.unchanged', { label, newValue });
  return (
    <Row justify="flex-end" rowGap="xxs" wrap accessible aria-label={description}>
      <Text tone="secondary" style={styles.label}>
        {label}
      </Text>
      <Row gap="xs" justify="flex-end" wrap style={styles.values}>
        {isChanged && (
          <>
            <Text variant="bodySmall" tone="secondary">
              {oldValue}
            </Text>
            <Icon name="arrow-right" size={14} />
          </>
        )}
        <Text variant="amount" tone={isChanged ? 'text' : 'secondary'}>
          {newValue}
        </Text>
      </Row>
    </Row>
  );
}

/** The old and new values of a term change. */
export function TermComparison({ change }) {
  const { t } = useTranslation('dealers');
  return (
    <Stack gap="sm">
      <ComparisonRow
        label={t('credit.limit')}
        oldValue={formatMoney(change.oldCreditLimit)}
        newValue={formatMoney(change.creditLimit)}
      />
      <ComparisonRow
        label={t('terms.period')}
        oldValue={t('terms.days', { count: change.oldTermDays })}
        newValue={t('terms.days', { count: change.termDays })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1 },
  values: { flexShrink: 1 },
});
