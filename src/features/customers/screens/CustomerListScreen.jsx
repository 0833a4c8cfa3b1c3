import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createFilterOptions, PagedList, Screen, Tabs, useSearch } from '../../../design-system';
import { useIsDealerUser, useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { CustomerCard } from '../components/CustomerCard';
import { useCustomerList } from '../hooks';

const PARAMS_BY_STATUS = {
  inReview: { hasPendingReview: true },
  registered: { state: 'registered' },
  applied: { state: 'applied' },
  draft: { state: 'draft' },
  notRegistered: { state: 'draft' },
  rejected: { state: 'rejected' },
};
const STATUSES_BY_TIER = {
  direct: ['inReview', 'registered', 'applied', 'draft', 'rejected'],
  secondTier: ['inReview', 'registered', 'notRegistered'],
};

function CustomerList({ tier, dealerId }) {
  const { t } = useTranslation('customers');
  const linkTo = useRouteLink();
  const search = useSearch(t('customerPicker.searchHint'));
  const [status, setStatus] = useState(null);
  const isSecondTier = tier === 'secondTier';
  const query = useCustomerList({
    isSecondTier,
    dealerId,
    search: search.value,
    ...PARAMS_BY_STATUS[status],
  });
  // Staff add direct customers, and a dealer its second-tier ones.
  const canAdd = useIsDealerUser() === isSecondTier;
  const statusOptions = createFilterOptions(STATUSES_BY_TIER[tier], (value) =>
    t(`statuses.${value}`),
  );

  return (
    <PagedList
      query={query}
      search={search}
      filter={{ options: statusOptions, value: status, onChange: setStatus }}
      create={{ label: t('addCustomer'), onPress: canAdd ? linkTo(Route.CustomerForm) : undefined }}
      empty={{ icon: 'domain', message: t(`emptyHints.${canAdd ? tier : 'ofDealers'}`) }}
      renderItem={(customer) => (
        <CustomerCard
          customer={customer}
          onPress={linkTo(Route.CustomerDetail, { id: customer.id })}
        />
      )}
    />
  );
}

export function CustomerListScreen({ route }) {
  const { t } = useTranslation('customers');
  const { dealerId } = route.params;
  const linkTo = useRouteLink();
  const isDealerUser = useIsDealerUser();
  const [tier, setTier] = useState('direct');

  if (isDealerUser || dealerId) {
    return (
      <Screen title={t('secondTierCustomers')}>
        <CustomerList tier="secondTier" dealerId={dealerId} />
      </Screen>
    );
  }
  const registrationsAction = {
    icon: 'clipboard-text-outline',
    label: t('productRegistrations'),
    onPress: linkTo(Route.RegistrationList),
  };
  const tabs = Object.keys(STATUSES_BY_TIER).map((value) => ({
    value,
    label: t(`tiers.${value}`),
  }));
  return (
    <Screen title={t('customers')} actions={[registrationsAction]}>
      <Tabs options={tabs} value={tier} onChange={setTier} />
      <CustomerList key={tier} tier={tier} />
    </Screen>
  );
}
