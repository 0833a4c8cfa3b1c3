import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Tabs } from '../../../design-system';
import { useIsDealerUser } from '../../../hooks';
import { ProcessList } from '../components/ProcessList';

const STAFF_TABS = ['pending', 'reviewed', 'initiated', 'related'];
const DEALER_TABS = ['related'];

export function ProcessCentreScreen({ route, navigation }) {
  const { t } = useTranslation('processes');
  const tabs = useIsDealerUser() ? DEALER_TABS : STAFF_TABS;
  const tab = tabs.includes(route.params.tab) ? route.params.tab : tabs[0];
  // Null while the search field is closed.
  const [search, setSearch] = useState(null);
  const isSearching = search !== null;

  const searchAction = {
    icon: isSearching ? 'close' : 'magnify',
    label: t(isSearching ? 'closeSearch' : 'actions.search'),
    onPress: () => setSearch(isSearching ? null : ''),
  };
  const searchProps = { value: search, onChange: setSearch, placeholder: t('searchHint') };

  return (
    <Screen
      title={t('tabs.ProcessCentre')}
      subtitle={tabs.length === 1 ? t(`processTabs.${tab}`) : undefined}
      actions={[searchAction]}
      isLarge
    >
      {tabs.length > 1 && (
        <Tabs
          options={tabs.map((value) => ({ value, label: t(`processTabs.${value}`) }))}
          value={tab}
          onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
        />
      )}
      <ProcessList
        key={tab}
        tab={tab}
        search={isSearching ? { ...searchProps, autoFocus: !search } : undefined}
      />
    </Screen>
  );
}
