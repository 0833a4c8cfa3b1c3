import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';

export function LinkedCustomers({ customers }) {
  const { t } = useTranslation('organisation');
  const linkTo = useRouteLink();
  return customers.length > 0 ? (
    <Section title={t('users.linkedCustomers')}>
      <Card isDivided>
        {customers.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="domain"
            title={name}
            onPress={linkTo(Route.CustomerDetail, { id })}
          />
        ))}
      </Card>
    </Section>
  ) : null;
}
