import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProcessStateBadge } from '../../../components/StatusBadges';
import {
  Card,
  Headline,
  KeyValue,
  Link,
  ListRow,
  Note,
  spacing,
  Stack,
} from '../../../design-system';
import { useIsDealerUser, useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { joinParts } from '../../../utils';
import { CustomerFacts, CustomerHeading } from './CustomerProfile';

function useCustomerLink({ customerId }) {
  const linkTo = useRouteLink();
  return customerId ? linkTo(Route.CustomerDetail, { id: customerId }) : undefined;
}

export function CustomerRecordView({ process, record }) {
  const { t } = useTranslation('customers');
  const openCustomer = useCustomerLink(record);
  return (
    <Card>
      <CustomerHeading
        name={record.customer.name}
        badge={<ProcessStateBadge state={process.state} />}
      />
      {process.state === 'pending' && (
        <Note text={t(`requests.${process.type}.effect`, { name: process.initiatorName })} />
      )}
      <CustomerFacts customer={record.customer} />
      {openCustomer ? <Link label={t('openCustomer')} onPress={openCustomer} /> : null}
    </Card>
  );
}

export function RegistrationRecordView({ process, record }) {
  const { t } = useTranslation('customers');
  const openCustomer = useCustomerLink(record);
  const isDealerUser = useIsDealerUser();
  const { customer, registration } = record;
  const { predecessor, unit } = registration;

  return (
    <>
      <Card>
        <Headline
          label={t('qtyPerYear')}
          value={t('quantity', registration)}
          badge={<ProcessStateBadge state={process.state} />}
        />
        <Stack gap="sm">
          <KeyValue label={t('product')} value={registration.productName} />
          <KeyValue label={t('productCode')} value={registration.productCode} />
          <KeyValue label={t('projectName')} value={registration.projectName} />
        </Stack>
        <Note
          label={t('registeredBefore')}
          text={
            predecessor &&
            joinParts(predecessor.projectName, t('perYear', { ...predecessor, unit }))
          }
        />
      </Card>
      <Card isDivided>
        <ListRow
          avatarName={customer.name}
          title={customer.name}
          subtitle={t(process.dealerId ? 'secondTierCustomer' : 'directCustomer')}
          onPress={openCustomer}
        />
        <Stack style={styles.facts}>
          <CustomerFacts customer={customer}>
            {process.dealerId && !isDealerUser ? (
              <KeyValue label={t('dealer')} value={process.dealerName} />
            ) : null}
          </CustomerFacts>
        </Stack>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  facts: { paddingVertical: spacing.md },
});
