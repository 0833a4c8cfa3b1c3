import { useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PRODUCT_SOURCE } from '../../../components/catalogSources';
import { CustomerField } from '../../../components/CustomerPicker';
import { getOfferedProductPickerProps } from '../../../components/offeredProducts';
import { RecordField } from '../../../design-system';
import { useCurrentUser } from '../../../hooks';
import { joinParts } from '../../../utils';

/** A dealer picks from the products that it may order, and staff from the catalogue. */
function ProductField(props) {
  const { t } = useTranslation('customers');
  const { dealerId } = useCurrentUser();
  const pickerProps = dealerId
    ? getOfferedProductPickerProps(dealerId)
    : {
        source: PRODUCT_SOURCE,
        describeRecord: (product) => ({ title: product.name, subtitle: product.code }),
        searchPlaceholder: t('productSearchHint'),
        empty: { icon: 'cube-outline' },
      };
  return <RecordField name="productId" label={t('product')} {...pickerProps} {...props} />;
}

/** The customer and the product. A given `customer` (`{id, name}`) cannot be changed. */
export function CustomerProductFields({ source, customer, registration, onProductSelect }) {
  const product = registration && { id: registration.productId, name: registration.productName };
  return (
    <>
      <CustomerField
        params={source.params}
        initialRecords={[customer]}
        isDisabled={Boolean(customer)}
      />
      <ProductField
        initialRecords={[product]}
        isDisabled={registration?.kind === 'secondary'}
        onSelect={onProductSelect}
      />
    </>
  );
}

/** The approved registration that a secondary one follows. It supplies the customer and product. */
export function PredecessorField({ source, initialPredecessor, onProductSelect }) {
  const { t } = useTranslation('customers');
  const { setValue } = useFormContext();
  const isProjectNameTyped = Boolean(useFormState().dirtyFields.projectName);
  const [predecessor, setPredecessor] = useState(initialPredecessor);
  const describeProject = (record) => joinParts(record.projectName, t('perYear', record));

  function selectPredecessor(record) {
    setPredecessor(record);
    setValue('customerId', record.customerId);
    setValue('productId', record.productId);
    if (!isProjectNameTyped) {
      setValue('projectName', record.projectName);
    }
    onProductSelect(record);
  }

  return (
    <RecordField
      name="predecessorId"
      label={t('predecessor')}
      hint={predecessor && t('registeredNow', { project: describeProject(predecessor) })}
      source={source}
      searchPlaceholder={t('registrationSearchHint')}
      describeRecord={(record) => ({
        title: joinParts(record.productName, record.customerName),
        subtitle: describeProject(record),
      })}
      initialRecords={[initialPredecessor]}
      onSelect={selectPredecessor}
    />
  );
}
