import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { useDealerQuery } from '../../../components/useDealerQuery';
import {
  Card,
  FieldError,
  FormLoader,
  FormScreen,
  TextField,
  useValidatedForm,
} from '../../../design-system';
import { changeFieldValue, createChoiceRule, createTextRule, getToday } from '../../../utils';
import { EndDateField, getPeriodEnd } from '../../prices';
import {
  AUTHORISATION_MONTH_COUNTS,
  createLineIdsRule,
  DEFAULT_MONTH_COUNT,
} from '../authorisations';
import { ProductLineChecklist } from '../components/ProductLineChecklist';
import { useAuthorisationList, useAuthoriseLines, useProductLineList } from '../hooks';

const schema = yup.object({
  productLineIds: createLineIdsRule(),
  region: createTextRule(),
  validTo: createChoiceRule(),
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
  const lineIds = useWatch({ control: form.control, name: 'productLineIds' });

  const terms = (
    <Card gap="lg">
      <TextField name="region" label={t('authorise.region')} />
      <EndDateField
        label={t('authorise.validTo')}
        startDate={getToday()}
        monthCounts={AUTHORISATION_MONTH_COUNTS}
      />
    </Card>
  );

  return (
    <FormScreen
      title={t('authorise.title')}
      subtitle={dealer.name}
      submitLabel={t('authorise.submit', { count: lineIds.length })}
      summary={<FieldError name="productLineIds" />}
      form={form}
      write={authorise}
      toVariables={(values) => ({ ...values, dealerId: dealer.id })}
      hasOwnScroll
    >
      <ProductLineChecklist
        header={terms}
        authorisations={authorisations}
        selectedIds={lineIds}
        onChange={(ids) => changeFieldValue(form, 'productLineIds', ids)}
      />
    </FormScreen>
  );
}

export function AuthorisationFormScreen({ route }) {
  const { t } = useTranslation('dealer-products');
  const { dealerId } = route.params;
  const dealerQuery = useDealerQuery(dealerId);
  const authorisationQuery = useAuthorisationList({ dealerId });
  // The checklist reads the same query, which then needs no round trip of its own.
  const productLineQuery = useProductLineList();
  return (
    <FormLoader
      title={t('authorise.title')}
      queries={[dealerQuery, authorisationQuery, productLineQuery]}
    >
      {(dealer) => <AuthorisationForm dealer={dealer} authorisations={authorisationQuery.items} />}
    </FormLoader>
  );
}
