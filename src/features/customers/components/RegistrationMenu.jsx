import { useTranslation } from 'react-i18next';
import { ConfirmSheet, MenuSheet, useSheet } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { useDeleteRegistration } from '../hooks';

/** The actions on the registration in `sheet.value`. */
export function RegistrationMenu({ sheet, linksToCustomer }) {
  const { t } = useTranslation('customers');
  const linkTo = useRouteLink();
  const deleteSheet = useSheet();
  const remove = useDeleteRegistration({ successMessage: t('registrationDeleted') });
  const registration = sheet.value ?? { allowedActions: [] };
  const { id, kind, customerId, processId, productName, allowedActions } = registration;

  const actions = [
    allowedActions.includes('edit') && {
      label: t('editAndSubmit'),
      icon: 'pencil-outline',
      onPress: linkTo(Route.RegistrationForm, { id, kind }),
    },
    allowedActions.includes('registerSecondary') && {
      label: t('processTypes.secondaryReg'),
      description: t('secondaryHint'),
      icon: 'clipboard-text-multiple-outline',
      onPress: linkTo(Route.RegistrationForm, { kind: 'secondary', customerId, predecessorId: id }),
    },
    processId && {
      label: t('reviewCallout.open'),
      description: registration.rejectionComment,
      icon: 'clipboard-check-outline',
      onPress: linkTo(Route.ProcessDetail, { id: processId }),
    },
    linksToCustomer && {
      label: t('openCustomer'),
      description: registration.customerName,
      icon: 'domain',
      onPress: linkTo(Route.CustomerDetail, { id: customerId }),
    },
    allowedActions.includes('delete') && {
      label: t('deleteRegistration'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: deleteSheet.open,
    },
  ];

  return (
    <>
      <MenuSheet sheet={sheet} title={productName} actions={actions} />
      <ConfirmSheet
        sheet={deleteSheet}
        title={t('deleteRegistrationTitle')}
        message={t('deleteRegistrationMessage', registration)}
        confirmLabel={t('actions.delete')}
        write={remove}
        variables={id}
        isDestructive
      />
    </>
  );
}
