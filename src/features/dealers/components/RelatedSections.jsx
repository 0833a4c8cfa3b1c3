import { useTranslation } from 'react-i18next';
import { Card, IconButton, ListRow, Section, Text } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { createCallHandler, formatWholeMoney, groupDigits, joinParts } from '../../../utils';

export function TopProducts({ dealerId, products, onSeeAll }) {
  const { t } = useTranslation('dealers');
  const linkTo = useRouteLink();
  return products.length === 0 ? null : (
    <Section
      title={t('sales.topProducts')}
      action={{ label: t('actions.seeAll'), onPress: onSeeAll }}
    >
      <Card isDivided>
        {products.map((product) => (
          <ListRow
            key={product.id}
            title={product.name}
            subtitle={joinParts(product.code, `${groupDigits(product.qty)} ${product.unit}`)}
            amount={formatWholeMoney(product.amount)}
            onPress={linkTo(Route.DealerProductDetail, { dealerId, productId: product.id })}
          />
        ))}
      </Card>
    </Section>
  );
}

/** A person with a button that calls their `mobile`. */
export function PersonRow({ name, mobile, detail, onPress }) {
  const { t } = useTranslation('dealers');
  const call = createCallHandler(mobile);
  return (
    <ListRow
      avatarName={name}
      title={name}
      subtitle={joinParts(detail, mobile)}
      onPress={onPress}
      action={
        call && (
          <IconButton
            icon="phone-outline"
            label={t('callPerson', { name })}
            tone="primary"
            onPress={call}
            isPlain
          />
        )
      }
    />
  );
}

export function DealerUsers({ users }) {
  const { t } = useTranslation('dealers');
  const linkTo = useRouteLink();
  const hiddenCount = users.total - users.items.length;
  return users.total === 0 ? null : (
    <Section title={joinParts(t('users.title'), users.total)}>
      <Card isDivided>
        {users.items.map((user) => (
          <PersonRow
            key={user.id}
            name={user.name}
            mobile={user.mobile}
            detail={user.status === 'disabled' && t('users.disabled')}
            onPress={linkTo(Route.UserDetail, { id: user.id })}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow title={t('users.more', { count: hiddenCount })} titleTone="secondary" />
        )}
      </Card>
    </Section>
  );
}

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
