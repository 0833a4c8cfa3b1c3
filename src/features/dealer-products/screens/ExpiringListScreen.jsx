import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../api';
import {
  ActionBar,
  Button,
  createFilterOptions,
  PagedList,
  Screen,
  useSearch,
  useSheet,
} from '../../../design-system';
import { formatCappedCount } from '../../../utils';
import { ExpiringLineCard, ExpiringPriceCard } from '../components/ExpiryCards';
import { RenewalSheet } from '../components/RenewalSheet';
import { useAuthorisationList, useExpiryList } from '../hooks';

const KINDS = ['authorisation', 'price'];

export function ExpiringListScreen() {
  const { t } = useTranslation('dealer-products');
  const isOnline = useIsOnline();
  const search = useSearch(t('expiring.searchHint'));
  const [kind, setKind] = useState(null);
  const query = useExpiryList({ search: search.value, kind });
  const { items: lines, hasNextPage: hasMoreLines } = useAuthorisationList({ isExpiring: true });
  const renewalSheet = useSheet();
  const canRenewAll = lines.length > 1 && kind !== 'price' && !search.value;

  const kindOptions = createFilterOptions(
    KINDS,
    (value) => t(`expiring.kinds.${value}`),
    query.firstPage?.kindCounts,
  ).map((option) => ({ ...option, count: formatCappedCount(option.count) }));
  const footer = (
    <ActionBar>
      {canRenewAll && (
        <Button
          label={t(hasMoreLines ? 'renewal.first' : 'renewal.all', { count: lines.length })}
          icon="autorenew"
          isDisabled={!isOnline}
          onPress={() => renewalSheet.open(lines)}
          grow
        />
      )}
    </ActionBar>
  );

  return (
    <Screen title={t('expiring.title')} subtitle={t('expiring.subtitle')} footer={footer}>
      <PagedList
        query={query}
        search={search}
        filter={{ options: kindOptions, value: kind, onChange: setKind }}
        empty={{ icon: 'calendar-check-outline', message: t('expiring.emptyHint') }}
        renderItem={({ authorisation, price }) =>
          authorisation ? (
            <ExpiringLineCard
              authorisation={authorisation}
              onRenew={() => renewalSheet.open([authorisation])}
            />
          ) : (
            <ExpiringPriceCard price={price} />
          )
        }
      />
      <RenewalSheet sheet={renewalSheet} candidates={lines} showsDealer />
    </Screen>
  );
}
