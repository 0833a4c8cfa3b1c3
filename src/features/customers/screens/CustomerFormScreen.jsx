import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import {
  Card,
  CodeField,
  FormLoader,
  FormScreen,
  TextField,
  useValidatedForm,
} from '../../../design-system';
import { useIsDealerUser, usePermission } from '../../../hooks';
import { Route } from '../../../routes';
import { createChoiceRule, createNoteRule, createTaxIdRule, createTextRule } from '../../../utils';
import { FormUnavailable } from '../components/FormUnavailable';
import { RequestFields } from '../components/RequestFields';
import { useCustomerQuery, useSaveCustomer } from '../hooks';
import { PROCESS_TYPES_BY_ACTION } from '../processTypes';

const schema = yup.object({
  name: createTextRule(),
  taxId: createTaxIdRule(),
  region: createTextRule(),
  industry: createTextRule({ isOptional: true }),
  contact: createTextRule({ isOptional: true }),
  processType: createChoiceRule({ isOptional: true }),
  comment: createNoteRule(),
});

/** The reviews that the form can start for `customer`, or for a new customer. */
function useProcessTypes(customer) {
  const isStaff = !useIsDealerUser();
  const canReviewNewCustomer = usePermission('customer.register') && isStaff;
  return Object.entries(PROCESS_TYPES_BY_ACTION)
    .filter(([action]) => customer?.allowedActions.includes(action) ?? canReviewNewCustomer)
    .map(([, processType]) => processType);
}

function CustomerForm({ title, customer, preferredProcessType, onSaved }) {
  const { t } = useTranslation('customers');
  const processTypes = useProcessTypes(customer);
  const form = useValidatedForm(schema, {
    name: customer?.name ?? '',
    taxId: customer?.taxId ?? '',
    region: customer?.region ?? '',
    industry: customer?.industry ?? '',
    contact: customer?.contact ?? '',
    processType: processTypes.includes(preferredProcessType) ? preferredProcessType : null,
    comment: '',
  });
  const processType = useWatch({ control: form.control, name: 'processType' });
  const save = useSaveCustomer({ onSuccess: onSaved });
  const isIdentityLocked = Boolean(customer?.isIdentityLocked);

  return (
    <FormScreen
      title={title}
      form={form}
      write={save}
      toVariables={(values) => ({ id: customer?.id, ...values })}
      submitLabel={t(processType ? `requests.${processType}.label` : 'actions.save')}
    >
      <Card gap="lg">
        <TextField
          name="name"
          label={t('name')}
          icon="domain"
          autoCapitalize="words"
          isWrapped
          isDisabled={isIdentityLocked}
        />
        <CodeField
          name="taxId"
          label={t('taxId')}
          icon="card-account-details-outline"
          hint={isIdentityLocked ? t('errors.customerIdentityLocked') : undefined}
          autoCapitalize="characters"
          isDisabled={isIdentityLocked}
        />
        <TextField name="region" label={t('region')} icon="map-outline" autoCapitalize="words" />
        <TextField name="industry" label={t('industry')} icon="factory" isOptional />
        <TextField
          name="contact"
          label={t('contact')}
          icon="account-outline"
          placeholder={t('contactHint')}
          isOptional
        />
      </Card>
      {processTypes.length > 0 && <RequestFields processTypes={processTypes} />}
    </FormScreen>
  );
}

export function CustomerFormScreen({ navigation, route }) {
  const { t } = useTranslation('customers');
  const { id, processType } = route.params;
  const query = useCustomerQuery(id);
  const title = t(id ? 'editCustomer' : 'newCustomer');
  const isOpenedFromDetail = id && !processType;
  const leaveForm = (customer) =>
    isOpenedFromDetail
      ? navigation.goBack()
      : navigation.replace(Route.CustomerDetail, { id: customer.id });

  return (
    <FormLoader title={title} queries={[query]}>
      {(customer) =>
        customer?.isInReview ? (
          <FormUnavailable
            screenTitle={title}
            icon="lock-outline"
            title={t('cannotEdit')}
            message={t('errors.customerInReview')}
          />
        ) : (
          <CustomerForm
            title={title}
            customer={customer}
            preferredProcessType={id ? processType : 'customerReg'}
            onSaved={leaveForm}
          />
        )
      }
    </FormLoader>
  );
}
