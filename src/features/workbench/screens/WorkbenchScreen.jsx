import { useTranslation } from 'react-i18next';
import {
  Avatar,
  QueryContent,
  Screen,
  ScrollBody,
  StaleDataBanner,
  Touchable,
  useRefreshControl,
} from '../../../design-system';
import { useCurrentUser, useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { RecentOrders } from '../components/RecentOrders';
import { SetupChecklist } from '../components/SetupChecklist';
import { SummaryCard } from '../components/SummaryCard';
import { TileGroups } from '../components/TileGroups';
import { WaitingReviewsCard } from '../components/WaitingReviewsCard';
import { useWorkbenchQuery } from '../hooks';

function renderSummary(workbench) {
  const { setupSteps, badges, oldestPendingReviewAt, recentOrders, credit } = workbench;
  return (
    <>
      {setupSteps ? <SetupChecklist steps={setupSteps} /> : <SummaryCard workbench={workbench} />}
      <WaitingReviewsCard count={badges.pendingReviews} oldestAt={oldestPendingReviewAt} />
      <RecentOrders orders={recentOrders} canReorder={!credit?.isSuspended} />
    </>
  );
}

/** The tiles need no data, so they stay usable while the summary loads or fails. */
export function WorkbenchScreen() {
  const { t } = useTranslation('workbench');
  const user = useCurrentUser();
  const linkTo = useRouteLink();
  const query = useWorkbenchQuery();
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <Screen
      title={t('greeting', { name: user.name })}
      subtitle={user.dealerName ?? user.departmentName ?? t(`sides.${user.side}`)}
      trailing={
        <Touchable label={t('openProfile')} onPress={linkTo(Route.Me)}>
          <Avatar name={user.name} tone="primary" size={44} />
        </Touchable>
      }
      isLarge
    >
      <ScrollBody refreshControl={refreshControl}>
        <StaleDataBanner query={query} />
        <QueryContent query={query} rowCount={0} hasHeadline>
          {renderSummary}
        </QueryContent>
        <TileGroups badges={query.data?.badges} />
      </ScrollBody>
    </Screen>
  );
}
