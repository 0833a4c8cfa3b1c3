import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { ReviewerNotice } from '../../../components/ReviewerNotice';
import { useDealerQuery } from '../../../components/useDealerQuery';
import { useProcessQuery } from '../../../components/useProcessQuery';
import {
  Callout,
  Card,
  FormLoader,
  FormScreen,
  IntegerField,
  MoneyField,
  MultilineField,
  SuggestionChips,
  useValidatedForm,
} from '../../../design-system';
import { useDebouncedValue } from '../../../hooks';
import { Route } from '../../../routes';
import { createReasonRule, groupDigits } from '../../../utils';
import { LimitOutcome } from '../components/LimitOutcome';
import { createCreditLimitRule, createTermDaysRule } from '../dealerForm';
import { useLimitPreviewQuery, useRequestTermChange } from '../hooks';

const COMMON_TERM_DAYS = ['0', '30', '45', '60', '90'];
const limitRule = createCreditLimitRule();
const schema = yup.object({
  creditLimit: limitRule,
  termDays: createTermDaysRule(),
  reason: createReasonRule(),
});

function TermDaysChips() {
  const { t } = useTranslation('dealers');
  const options = COMMON_TERM_DAYS.map((days) => ({
    value: days,
    label: days,
    accessibilityLabel: t('terms.days', { count: Number(days) }),
  }));
  return <SuggestionChips name="termDays" options={options} />;
}

function TypedLimitOutcome({ dealer }) {
  const text = useDebouncedValue(useWatch({ name: 'creditLimit' }));
  const creditLimit = limitRule.isValidSync(text) ? limitRule.cast(text) : undefined;
  const { data: preview } = useLimitPreviewQuery(dealer.id, creditLimit);
  return (
    <LimitOutcome
      credit={dealer.credit}
      creditLimit={creditLimit ?? dealer.creditLimit}
      preview={preview}
    />
  );
}

function PaymentTermsForm({ dealer, source, navigation }) {
  const { t } = useTranslation('dealers');
  const { creditLimit, termDays, reason = '' } = source ?? dealer;
  const form = useValidatedForm(schema, {
    creditLimit: groupDigits(creditLimit),
    termDays: String(termDays),
    reason,
  });
  const request = useRequestTermChange({
    successMessage: (change) => t('terms.sent', { name: change.currentReviewerName }),
    // Behind a reopened form is the old review, which would look as if nothing had been sent.
    onSuccess: ({ processId }) =>
      source ? navigation.replace(Route.ProcessDetail, { id: processId }) : navigation.goBack(),
  });

  return (
    <FormScreen
      title={t('terms.title')}
      subtitle={dealer.name}
      submitLabel={t('actions.submitForReview')}
      form={form}
      write={request}
      toVariables={(values) => ({ dealerId: dealer.id, ...values })}
      isSubmitDisabled={dealer.hasTermsInReview}
    >
      {dealer.hasTermsInReview && <Callout tone="warning" message={t('terms.alreadyInReview')} />}
      <Card>
        <MoneyField
          name="creditLimit"
          label={t('credit.limit')}
          hint={t('terms.currentLimit', { amount: dealer.creditLimit })}
          selectTextOnFocus
        />
        <TypedLimitOutcome dealer={dealer} />
      </Card>
      <Card>
        <IntegerField
          name="termDays"
          label={t('terms.daysField')}
          hint={t('terms.currentDays', { count: dealer.termDays })}
          selectTextOnFocus
        />
        <TermDaysChips />
      </Card>
      <Card>
        <MultilineField
          name="reason"
          label={t('form.reason')}
          placeholder={t('terms.reasonPlaceholder')}
        />
      </Card>
      <ReviewerNotice />
    </FormScreen>
  );
}

export function PaymentTermsFormScreen({ route, navigation }) {
  const { t } = useTranslation('dealers');
  const dealerQuery = useDealerQuery(route.params.dealerId);
  const sourceQuery = useProcessQuery(route.params.sourceProcessId);
  return (
    <FormLoader title={t('terms.title')} queries={[dealerQuery, sourceQuery]}>
      {(dealer, process) => (
        <PaymentTermsForm dealer={dealer} source={process?.record} navigation={navigation} />
      )}
    </FormLoader>
  );
}
