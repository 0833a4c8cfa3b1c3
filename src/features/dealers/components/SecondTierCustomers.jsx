import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section, Text } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { joinParts } from '../../../utils';

export function SecondTierCustomers({ dealerId, customers }) {
  const { t } = useTranslation('dealers');
  const linkTo = useRouteLink();
  const hasCustomers = customers.total > 0;
  return (
    <Section
      title={joinParts(t('customers.title'), customers.total)}
      action={{
        label: t('actions.seeAll'),
        onPress: hasCustomers && linkTo(Route.CustomerList, { dealerId }),
      }}
    >
      <Card isDivided={hasCustomers}>
        {!hasCustomers && <Text tone="secondary">{t('customers.emptyHint')}</Text>}
        {customers.items.map((customer) => (
          <ListRow
            key={customer.id}
            icon="domain"
            tone="info"
            title={customer.name}
            subtitle={joinParts(customer.region, customer.industry)}
            onPress={linkTo(Route.CustomerDetail, { id: customer.id })}
          />
        ))}
      </Card>
    </Section>
  );
}
