import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDealerQuery } from '../../../components/useDealerQuery';
import {
  createMenuAction,
  hasVisibleData,
  MenuSheet,
  Screen,
  Tabs,
  useSheet,
} from '../../../design-system';
import { useIsDealerUser } from '../../../hooks';
import { DealerProductList } from '../../dealer-products';
import { OrderList } from '../../orders';
import { PriceList } from '../../prices';
import { DealerActionSheets } from '../components/DealerActionSheets';
import { ActivityTab } from '../components/ActivityTab';
import { OverviewTab } from '../components/OverviewTab';
import { TermsTab } from '../components/TermsTab';
import { useDealerActions } from '../useDealerActions';
import { useTabs } from '../useTabs';
import { MyInfoScreen } from './MyInfoScreen';

const TABS = [
  { value: 'overview', Body: OverviewTab },
  { value: 'products', Body: DealerProductList, permission: 'price.read' },
  { value: 'prices', Body: PriceList, permission: 'price.read' },
  { value: 'terms', Body: TermsTab },
  { value: 'orders', Body: OrderList, permission: 'order.read' },
  { value: 'activity', Body: ActivityTab },
];

const listMenuActions = (actions) => [
  actions.edit,
  actions.requestTerms,
  actions.finance,
  actions.adjustBalance,
  actions.transfer,
  actions.resume,
  { ...actions.suspend, isDestructive: true },
];

function StaffDealerScreen({ route }) {
  const { t } = useTranslation('dealers');
  const { id, tab } = route.params;
  const query = useDealerQuery(id);
  const dealer = hasVisibleData(query) ? query.data : undefined;
  const { actions, sheets } = useDealerActions(dealer);
  const { activeTab, linkToTab, tabBarProps } = useTabs(TABS, tab);
  const menuSheet = useSheet();
  const [isNameHidden, setIsNameHidden] = useState(false);

  const isOverview = activeTab.value === 'overview';
  const tabBar = <Tabs {...tabBarProps} />;
  const menuActions = listMenuActions(actions);
  const hasMenu = menuActions.some((action) => action.onPress);

  return (
    <Screen
      title={dealer && (!isOverview || isNameHidden) ? dealer.name : t('dealer')}
      actions={[hasMenu && createMenuAction(menuSheet)]}
    >
      {!isOverview && tabBar}
      <activeTab.Body
        dealerId={id}
        dealerQuery={query}
        actions={actions}
        tabBar={tabBar}
        linkToTab={linkToTab}
        onNameHiddenChange={setIsNameHidden}
      />
      <MenuSheet sheet={menuSheet} title={dealer?.name} actions={menuActions} />
      {dealer && <DealerActionSheets dealer={dealer} sheets={sheets} />}
    </Screen>
  );
}

/** A dealer's own user who follows a link to their company gets My info. */
export function DealerDetailScreen({ route }) {
  return useIsDealerUser() ? (
    <MyInfoScreen route={route} />
  ) : (
    <StaffDealerScreen key={route.params.id} route={route} />
  );
}
