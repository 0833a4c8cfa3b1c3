import { useTranslation } from 'react-i18next';
import { Screen, Tabs } from '../../../design-system';
import { useCurrentUser } from '../../../hooks';
import { OrderList } from '../../orders';
import { AuthorisationsTab } from '../tabs/AuthorisationsTab';
import { OwnProfileTab } from '../tabs/OwnProfileTab';
import { useTabs } from '../useTabs';

const TABS = [
  { value: 'profile', Body: OwnProfileTab },
  { value: 'authorisations', Body: AuthorisationsTab },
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
