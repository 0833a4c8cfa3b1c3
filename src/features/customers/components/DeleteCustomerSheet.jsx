import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Sheet, useSheet } from '../../../design-system';
import { describeError } from '../../../utils';
import { useDeleteCustomer } from '../hooks';

const EXPLAINED_ERROR_CODES = ['customerHasOrders', 'customerInReview'];

export function DeleteCustomerSheet({ sheet, customer }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const refusalSheet = useSheet();

  function explainRefusal(error) {
    const isExplained = EXPLAINED_ERROR_CODES.includes(error.code);
    if (isExplained) {
      sheet.close();
      refusalSheet.open(describeError(error));
    }
    return isExplained;
  }

  const remove = useDeleteCustomer({
    successMessage: t('customerDeleted'),
    onSuccess: () => navigation.goBack(),
    onError: explainRefusal,
  });

  return (
    <>
      <ConfirmSheet
        sheet={sheet}
        title={t('deleteCustomerTitle')}
        message={t('deleteCustomerMessage', { name: customer.name })}
        confirmLabel={t('actions.delete')}
        write={remove}
        variables={customer.id}
        isDestructive
      />
      <Sheet sheet={refusalSheet} title={t('cannotDelete')} message={refusalSheet.value}>
        <Button label={t('keepCustomer')} variant="neutral" onPress={refusalSheet.close} />
      </Sheet>
    </>
  );
}
