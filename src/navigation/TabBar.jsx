import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge, Icon, radius, spacing, Text, Touchable, useColors } from '../design-system';
import { useWorkbenchQuery } from '../features/workbench';
import { Route } from '../routes';

const TABS_BY_ROUTE = {
  [Route.Workbench]: { icon: 'view-grid-outline' },
  [Route.ProcessCentre]: { icon: 'clipboard-check-outline', badge: 'pendingReviews' },
  [Route.Messages]: { icon: 'bell-outline', badge: 'unreadMessages' },
  [Route.Me]: { icon: 'account-outline' },
};

function TabButton({ label, icon, count, isSelected, onPress }) {
  const colors = useColors();
  const tone = isSelected ? 'primary' : 'secondary';
  return (
    <Touchable
      role="tab"
      label={count ? `${label}, ${count}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} size={22} tone={tone} />
        <CountBadge count={count} style={styles.count} />
      </View>
      <Text variant="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const colors = useColors();
  const badges = useWorkbenchQuery().data?.badges;
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    paddingBottom: insets.bottom,
  };

  function openTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          label={t(`tabs.${route.name}`)}
          icon={TABS_BY_ROUTE[route.name].icon}
          count={badges?.[TABS_BY_ROUTE[route.name].badge]}
          isSelected={index === state.index}
          onPress={() => openTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  pill: {
    width: 56,
    height: 30,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { position: 'absolute', top: -5, left: 30 },
});
