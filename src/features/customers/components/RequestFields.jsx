import { useTranslation } from 'react-i18next';
import { STYLES_BY_PROCESS_TYPE } from '../../../components/processTypes';
import { ReviewerNotice } from '../../../components/ReviewerNotice';
import { Card, CheckRow, MultilineField, Section, Stack, useField } from '../../../design-system';

export function ReviewerFields() {
  const { t } = useTranslation('customers');
  return (
    <>
      <Card>
        <MultilineField name="comment" label={t('noteForReviewer')} isOptional />
      </Card>
      <ReviewerNotice />
    </>
  );
}

/** Chooses which of `processTypes` the customer form starts. Null saves without a review. */
export function RequestFields({ processTypes }) {
  const { t } = useTranslation('customers');
  const field = useField('processType');
  return (
    <Section title={t('nextStep')}>
      <Stack role="radiogroup" aria-label={t('nextStep')}>
        <Card isDivided>
          {[...processTypes, null].map((processType) => (
            <CheckRow
              key={String(processType)}
              role="radio"
              icon={STYLES_BY_PROCESS_TYPE[processType]?.icon ?? 'content-save-outline'}
              title={t(`requests.${processType ?? 'none'}.label`)}
              subtitle={t(`requests.${processType ?? 'none'}.description`)}
              isChecked={field.value === processType}
              onChange={() => field.onChange(processType)}
            />
          ))}
        </Card>
      </Stack>
      {field.value ? <ReviewerFields /> : null}
    </Section>
  );
}
