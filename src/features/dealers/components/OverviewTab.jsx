import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Callout,
  Detail,
  hasVisibleData,
  Link,
  QueryContent,
  spacing,
  Stack,
  useColors,
} from '../../../design-system';
import { AgeingCard } from './AgeingCard';
import { CreditBreakdown } from './CreditBreakdown';
import { DealerIdentity } from './DealerIdentity';
import { DealerUsers } from './DealerUsers';
import { OrderPrerequisites, Reminders } from './NextSteps';
import { ProfileSection } from './ProfileSection';
import { QuickActions } from './QuickActions';
import { SecondTierCustomers } from './SecondTierCustomers';
import { SalesChart } from './SalesChart';
import { useOverviewQuery } from '../hooks';
import { TopProducts } from './TopProducts';

// Past this offset, the dealer's name has scrolled out of view.
const NAME_SCROLL_OFFSET = 40;

function SuspensionNotice({ reason, resume }) {
  const { t } = useTranslation('dealers');
  return (
    <Callout
      tone="error"
      icon="pause-circle-outline"
      title={t('suspension.notice')}
      message={reason}
    >
      {resume.onPress && (
        <View style={styles.resumeLink}>
          <Link label={resume.label} onPress={resume.onPress} tone="error" />
        </View>
      )}
    </Callout>
  );
}

/** The one tab that shows the dealer's name and quick actions. They scroll away above `tabBar`. */
export function OverviewTab({
  dealerId,
  dealerQuery,
  actions,
  tabBar,
  linkToTab,
  onNameHiddenChange,
}) {
  const colors = useColors();
  const overviewQuery = useOverviewQuery(dealerId);
  const overview = hasVisibleData(overviewQuery) ? overviewQuery.data : undefined;
  const hasDealer = hasVisibleData(dealerQuery);

  useEffect(() => () => onNameHiddenChange(false), [onNameHiddenChange]);

  const header = hasDealer && (
    <Stack gap="lg">
      <DealerIdentity dealer={dealerQuery.data} />
      <QuickActions actions={actions} />
    </Stack>
  );
  const stickyTabBar = (
    <View style={[styles.tabBar, { backgroundColor: colors.background }]}>{tabBar}</View>
  );

  return (
    <Detail
      query={dealerQuery}
      onScroll={({ nativeEvent }) =>
        onNameHiddenChange(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
      }
      header={header}
      stickyHeader={hasDealer ? stickyTabBar : undefined}
    >
      {(dealer) => (
        <>
          {dealer.isSuspended && (
            <SuspensionNotice reason={dealer.suspensionReason} resume={actions.resume} />
          )}
          <OrderPrerequisites dealer={dealer} userCount={overview?.users.total} actions={actions} />
          <CreditBreakdown credit={dealer.credit} />
          <Reminders dealer={dealer} linkToTab={linkToTab} />
          <QueryContent query={overviewQuery}>
            {({ ageing, sales }) => (
              <>
                <AgeingCard ageing={ageing} credit={dealer.credit} />
                {sales && <SalesChart sales={sales} />}
                <TopProducts
                  dealerId={dealerId}
                  products={sales?.topProducts ?? []}
                  onSeeAll={linkToTab('products')}
                />
              </>
            )}
          </QueryContent>
          <ProfileSection dealer={dealer} onEdit={actions.edit.onPress} />
          {overview && <DealerUsers users={overview.users} />}
          {overview?.customers && (
            <SecondTierCustomers dealerId={dealerId} customers={overview.customers} />
          )}
        </>
      )}
    </Detail>
  );
}

const styles = StyleSheet.create({
  // Covers the body's margins, so that no card shows beside the bar.
  tabBar: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
  resumeLink: { marginTop: spacing.xs },
});
