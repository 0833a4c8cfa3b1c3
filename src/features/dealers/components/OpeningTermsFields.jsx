import { useTranslation } from 'react-i18next';
import { Card, DateField, IntegerField, MoneyField, Section, Text } from '../../../design-system';
import { getToday } from '../../../utils';

/** What head office may enter, without a review, for a dealer that already trades with it. */
export function OpeningTermsFields() {
  const { t } = useTranslation('dealers');
  return (
    <Section title={t('opening.title')}>
      <Card gap="lg">
        <Text variant="caption" tone="secondary">
          {t('opening.hint')}
        </Text>
        <MoneyField name="creditLimit" label={t('credit.limit')} isOptional />
        <IntegerField name="termDays" label={t('terms.daysField')} placeholder="0" isOptional />
        <MoneyField
          name="openingBalance"
          label={t('opening.balance')}
          hint={t('opening.balanceHint')}
          isSigned
          isOptional
        />
        <DateField
          name="openingDate"
          label={t('opening.date')}
          placeholder={t('time.today')}
          hint={t('opening.dateHint')}
          maximumDate={getToday()}
          isOptional
        />
      </Card>
    </Section>
  );
}
