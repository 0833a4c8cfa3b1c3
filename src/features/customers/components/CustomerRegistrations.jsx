import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Link, ListRow, Section, useSheet } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { joinParts } from '../../../utils';
import { RegistrationMenu } from './RegistrationMenu';
import { RegistrationStateBadge } from './StateBadges';

/** `onAdd` is undefined for a user who cannot register this customer's products. */
export function CustomerRegistrations({ customer, onAdd }) {
  const { t } = useTranslation('customers');
  const linkTo = useRouteLink();
  const menuSheet = useSheet();
  const { registrations, registrationCount } = customer;

  return (
    <Section
      title={t('productRegistrations')}
      action={{ label: t('addProduct'), icon: 'plus', onPress: onAdd }}
    >
      <Card isDivided>
        {registrations.length === 0 && (
          <EmptyState
            icon="clipboard-text-outline"
            title={t('states.empty')}
            message={t(onAdd ? 'registrationEmptyHints.first' : 'noRegistrationsHint')}
            isCompact
          />
        )}
        {registrations.map((registration) => (
          <ListRow
            key={registration.id}
            title={registration.productName}
            subtitle={joinParts(
              registration.kind === 'secondary' && t('secondary'),
              registration.projectName,
              t('perYear', registration),
            )}
            trailing={<RegistrationStateBadge registration={registration} />}
            onPress={
              registration.processId || registration.allowedActions.length > 0
                ? () => menuSheet.open(registration)
                : undefined
            }
          />
        ))}
        {registrationCount > registrations.length && (
          <Link
            label={t('seeAllRegistrations', { count: registrationCount })}
            onPress={linkTo(Route.RegistrationList, { customerId: customer.id })}
          />
        )}
      </Card>
      <RegistrationMenu sheet={menuSheet} />
    </Section>
  );
}
