import { useTranslation } from 'react-i18next';
import { Screen, Tabs } from '../../../design-system';
import { useCurrentUser } from '../../../hooks';
import { DealerProductList } from '../../dealer-products';
import { OrderList } from '../../orders';
import { PriceList } from '../../prices';
import { AuthorisationsTab } from '../components/AuthorisationsTab';
import { OwnProfileTab } from '../components/OwnProfileTab';
import { useTabs } from '../useTabs';

const TABS = [
  { value: 'profile', Body: OwnProfileTab },
  { value: 'authorisations', Body: AuthorisationsTab },
  { value: 'products', Body: DealerProductList, permission: 'price.read' },
  { value: 'prices', Body: PriceList, permission: 'price.read' },
  { value: 'orders', Body: OrderList, permission: 'order.read' },
];

export function MyInfoScreen({ route }) {
  const { t } = useTranslation('dealers');
  const { dealerId } = useCurrentUser();
  const { activeTab, linkToTab, tabBarProps } = useTabs(TABS, route.params.tab);
  return (
    <Screen title={t('myInfo.title')}>
      <Tabs {...tabBarProps} />
      <activeTab.Body dealerId={dealerId} linkToTab={linkToTab} />
    </Screen>
  );
}
