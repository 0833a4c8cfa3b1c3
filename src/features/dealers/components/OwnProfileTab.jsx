import { useTranslation } from 'react-i18next';
import { useDealerQuery } from '../../../components/useDealerQuery';
import { Callout, Card, Detail, ListRow, QueryContent } from '../../../design-system';
import { AgeingCard } from './AgeingCard';
import { CreditBreakdown } from './CreditBreakdown';
import { DealerIdentity } from './DealerIdentity';
import { PersonRow } from './PersonRow';
import { ProfileSection } from './ProfileSection';
import { SalesChart } from './SalesChart';
import { useOverviewQuery } from '../hooks';
import { describeExpiries } from '../dealerContent';

/** A dealer's company, as its own users see it. */
export function OwnProfileTab({ dealerId, linkToTab }) {
  const { t } = useTranslation('dealers');
  const dealerQuery = useDealerQuery(dealerId);
  const overviewQuery = useOverviewQuery(dealerId);
  return (
    <Detail query={dealerQuery}>
      {(dealer) => (
        <>
          <DealerIdentity dealer={dealer} />
          {dealer.isSuspended && (
            <Callout
              tone="error"
              title={t('myInfo.suspended')}
              message={t('myInfo.suspendedHint', { name: dealer.ownerName })}
            />
          )}
          <CreditBreakdown credit={dealer.credit} />
          <Card isDivided>
            <PersonRow
              name={dealer.ownerName}
              mobile={dealer.ownerMobile}
              detail={t('myInfo.salesperson')}
            />
            {dealer.expiryDates.length > 0 && (
              <ListRow
                icon="calendar-alert-outline"
                tone="warning"
                title={describeExpiries(dealer, t)}
                subtitle={t('myInfo.expiryHint', { name: dealer.ownerName })}
                onPress={linkToTab('authorisations')}
              />
            )}
          </Card>
          <ProfileSection dealer={dealer} />
          <QueryContent query={overviewQuery}>
            {({ ageing, sales }) => (
              <>
                <AgeingCard ageing={ageing} credit={dealer.credit} />
                {sales && <SalesChart sales={sales} />}
              </>
            )}
          </QueryContent>
        </>
      )}
    </Detail>
  );
}
