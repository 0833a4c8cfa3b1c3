import { useTranslation } from 'react-i18next';
import { DealerKeyValue } from '../../../components/DealerLinks';
import {
  Card,
  createMenuAction,
  DetailScreen,
  Divider,
  KeyValue,
  MenuSheet,
  useSheet,
} from '../../../design-system';
import { useIsDealerUser, useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { CustomerActionBar } from '../components/CustomerActionBar';
import { CustomerGuidance } from '../components/CustomerGuidance';
import { CustomerFacts, CustomerHeading } from '../components/CustomerProfile';
import { CustomerRegistrations } from '../components/CustomerRegistrations';
import { CustomerReviews } from '../components/CustomerReviews';
import { DeleteCustomerSheet } from '../components/DeleteCustomerSheet';
import { ReassignCustomerSheet } from '../components/ReassignCustomerSheet';
import { CustomerStateBadge } from '../components/StateBadges';
import { useCustomerQuery } from '../hooks';

function CustomerBody({ customer }) {
  const { t } = useTranslation('customers');
  const linkTo = useRouteLink();
  const isStaff = !useIsDealerUser();
  const addProduct = customer.allowedActions.includes('registerProduct')
    ? linkTo(Route.RegistrationForm, { kind: 'first', customerId: customer.id })
    : undefined;

  return (
    <>
      <Card>
        <CustomerHeading name={customer.name} badge={<CustomerStateBadge customer={customer} />} />
        <Divider bold />
        <CustomerFacts customer={customer}>
          {isStaff && <KeyValue label={t('salesperson')} value={customer.ownerName} />}
          {customer.dealerId ? <DealerKeyValue record={customer} /> : null}
        </CustomerFacts>
      </Card>
      <CustomerGuidance customer={customer} />
      <CustomerRegistrations customer={customer} onAdd={addProduct} />
      <CustomerReviews reviews={customer.reviews} />
    </>
  );
}

function CustomerMenu({ sheet, customer }) {
  const { t } = useTranslation('customers');
  const reassignSheet = useSheet();
  const deleteSheet = useSheet();
  const actions = [
    customer.allowedActions.includes('reassign') && {
      label: t('reassignCustomer'),
      description: t('reassignHint'),
      icon: 'account-switch-outline',
      onPress: () => reassignSheet.open(),
    },
    customer.allowedActions.includes('delete') && {
      label: t('deleteCustomer'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => deleteSheet.open(),
    },
  ];
  return (
    <>
      <MenuSheet sheet={sheet} actions={actions} />
      <ReassignCustomerSheet sheet={reassignSheet} customer={customer} />
      <DeleteCustomerSheet sheet={deleteSheet} customer={customer} />
    </>
  );
}

export function CustomerDetailScreen({ route }) {
  const { t } = useTranslation('customers');
  const { id } = route.params;
  const linkTo = useRouteLink();
  const query = useCustomerQuery(id);
  const menuSheet = useSheet();
  const isAllowed = (action) => query.data?.allowedActions.includes(action);
  const actions = [
    isAllowed('edit') && {
      icon: 'pencil-outline',
      label: t('editCustomer'),
      onPress: linkTo(Route.CustomerForm, { id }),
    },
    (isAllowed('delete') || isAllowed('reassign')) && createMenuAction(menuSheet),
  ];

  return (
    <>
      <DetailScreen
        title={t('customerPicker.label')}
        query={query}
        actions={actions}
        footer={(customer) => <CustomerActionBar customer={customer} />}
      >
        {(customer) => <CustomerBody customer={customer} />}
      </DetailScreen>
      {query.data ? <CustomerMenu sheet={menuSheet} customer={query.data} /> : null}
    </>
  );
}
