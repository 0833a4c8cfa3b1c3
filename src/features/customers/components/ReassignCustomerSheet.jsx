import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { DealerField } from '../../../components/DealerPicker';
import { OwnerField } from '../../../components/OwnerPicker';
import { ChoiceField, FormSheet } from '../../../design-system';
import { createChoiceRule } from '../../../utils';
import { useReassignCustomer } from '../hooks';

// `holderField` names the one field that the request sends.
const createHolderRule = (name) =>
  yup
    .mixed()
    .when('holderField', ([holderField]) => createChoiceRule({ isOptional: holderField !== name }));

const schema = yup.object({
  holderField: createChoiceRule(),
  ownerId: createHolderRule('ownerId'),
  dealerId: createHolderRule('dealerId'),
});

function HolderField() {
  const { t } = useTranslation('customers');
  return useWatch({ name: 'holderField' }) === 'dealerId' ? (
    <DealerField hint={t('reassignToDealerHint')} />
  ) : (
    <OwnerField label={t('newOwner')} />
  );
}

export function ReassignCustomerSheet({ sheet, customer }) {
  const { t } = useTranslation('customers');
  const reassign = useReassignCustomer({
    successMessage: ({ dealerName, ownerName }) =>
      t('reassignedTo', { name: dealerName ?? ownerName }),
  });

  return (
    <FormSheet
      sheet={sheet}
      title={t('reassignCustomer')}
      message={t('reassignMessage', { name: customer.dealerName ?? customer.ownerName })}
      schema={schema}
      defaultValues={{ holderField: 'ownerId', ownerId: null, dealerId: null }}
      submitLabel={t('reassign')}
      write={reassign}
      toVariables={({ holderField, ...ids }) => ({
        id: customer.id,
        [holderField]: ids[holderField],
      })}
    >
      <ChoiceField
        name="holderField"
        label={t('reassignTo')}
        options={[
          { value: 'ownerId', label: t('salesperson') },
          { value: 'dealerId', label: t('dealer') },
        ]}
      />
      <HolderField />
    </FormSheet>
  );
}
