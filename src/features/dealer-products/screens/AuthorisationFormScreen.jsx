import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { useDealerQuery } from '../../../components/useDealerQuery';
import {
  Callout,
  Card,
  FormLoader,
  FormScreen,
  RecordField,
  TextField,
  useValidatedForm,
} from '../../../design-system';
import { choiceRule, getToday, joinParts, listRule, textRule } from '../../../utils';
import { describeExpiry, EndDateField, getPeriodEnd } from '../../prices';
import { AUTHORISATION_MONTH_COUNTS, DEFAULT_MONTH_COUNT } from '../authorisations';
import { PRODUCT_LINE_SOURCE, useAuthorisationList, useAuthoriseLines } from '../hooks';

const schema = yup.object({
  productLineIds: listRule({ max: 100 }),
  region: textRule(),
  validTo: choiceRule(),
});

function AuthorisationForm({ dealer, authorisations }) {
  const { t } = useTranslation('dealer-products');
  const navigation = useNavigation();
  const form = useValidatedForm(schema, {
    productLineIds: [],
    region: dealer.region,
    validTo: getPeriodEnd(getToday(), DEFAULT_MONTH_COUNT),
  });
  const authorise = useAuthoriseLines({
    successMessage: (lines) => t('authorise.done', { count: lines.length }),
    onSuccess: () => navigation.goBack(),
  });

  function describeLine(line) {
    const current = authorisations.find(({ productLineId }) => productLineId === line.id);
    const isAuthorised = Boolean(current) && current.status !== 'expired';
    const detail = isAuthorised
      ? t('authorise.authorised')
      : t('authorise.productCount', { count: line.productCount });
    return {
      title: line.name,
      subtitle: joinParts(detail, current && describeExpiry(current)),
      isDisabled: isAuthorised,
    };
  }

  return (
    <FormScreen
      title={t('authorise.title')}
      subtitle={dealer.name}
      submitLabel={t('authorise.submit')}
      form={form}
      write={authorise}
      toVariables={(values) => ({ ...values, dealerId: dealer.id })}
    >
      <Card gap="lg">
        <RecordField
          name="productLineIds"
          label={t('authorise.lines')}
          source={PRODUCT_LINE_SOURCE}
          describeRecord={describeLine}
          searchPlaceholder={t('authorise.searchHint')}
          empty={{ icon: 'shape-outline', message: t('authorise.noLines') }}
          isMultiple
        />
        <TextField name="region" label={t('authorise.region')} />
        <EndDateField
          label={t('authorise.validTo')}
          startDate={getToday()}
          monthCounts={AUTHORISATION_MONTH_COUNTS}
        />
      </Card>
      <Callout tone="primary" icon="shield-check-outline" message={t('authorise.effect')} />
    </FormScreen>
  );
}

export function AuthorisationFormScreen({ route }) {
  const { t } = useTranslation('dealer-products');
  const { dealerId } = route.params;
  const dealerQuery = useDealerQuery(dealerId);
  const authorisationQuery = useAuthorisationList({ dealerId });
  return (
    <FormLoader title={t('authorise.title')} queries={[dealerQuery, authorisationQuery]}>
      {(dealer) => <AuthorisationForm dealer={dealer} authorisations={authorisationQuery.items} />}
    </FormLoader>
  );
}
