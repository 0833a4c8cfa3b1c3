import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks';

/**
 * The state of a screen's `{value, Body, permission?}` tabs, without those that the user may not
 * read. `linkToTab(value)` gives an `onPress`, or undefined for such a tab.
 */
export function useTabs(allTabs, initialValue) {
  const { t } = useTranslation('dealers');
  const { permissions } = useCurrentUser();
  const [selectedValue, setSelectedValue] = useState(initialValue);
  const tabs = allTabs.filter(({ permission }) => !permission || permissions.includes(permission));
  const findTab = (value) => tabs.find((tab) => tab.value === value);
  const activeTab = findTab(selectedValue) ?? tabs[0];

  return {
    activeTab,
    linkToTab: (value) => findTab(value) && (() => setSelectedValue(value)),
    tabBarProps: {
      options: tabs.map(({ value }) => ({ value, label: t(`dealerTabs.${value}`) })),
      value: activeTab.value,
      onChange: setSelectedValue,
    },
  };
}
