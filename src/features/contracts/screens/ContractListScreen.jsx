import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProcessStateBadge } from '../../../components/StatusBadges';
import {
  Badge,
  createFilterOptions,
  PagedList,
  RecordCard,
  Screen,
  useSearch,
} from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatDay, formatMoney, joinParts } from '../../../utils';
import { describeDifference } from '../contractContent';
import { useContractList } from '../hooks';

const ACTIVE_STATES = ['pending', 'approved'];
const STATES = [...ACTIVE_STATES, 'rejected', 'withdrawn'];

function ContractCard({ contract, onPress }) {
  const { t } = useTranslation('contracts');
  const isActive = ACTIVE_STATES.includes(contract.state);
  const difference = isActive && describeDifference(contract.difference, t);
  return (
    <RecordCard
      title={contract.no}
      badge={<ProcessStateBadge state={contract.state} />}
      subtitle={contract.dealerName}
      detail={joinParts(
        formatDay(contract.createdAt),
        t('orderCount', { count: contract.orderCount }),
      )}
      detailTone="secondary"
      amount={formatMoney(contract.amount)}
      onPress={onPress}
    >
      {difference ? <Badge label={difference} tone="warning" /> : null}
    </RecordCard>
  );
}

export function ContractListScreen() {
  const { t } = useTranslation('contracts');
  const linkTo = useRouteLink();
  const search = useSearch(t('searchHint'));
  const [state, setState] = useState(null);
  const query = useContractList({ search: search.value, state });
  const stateOptions = createFilterOptions(STATES, (value) => t(`processStates.${value}`));

  return (
    <Screen title={t('contracts')}>
      <PagedList
        query={query}
        search={search}
        filter={{ options: stateOptions, value: state, onChange: setState }}
        create={{ label: t('newContract'), onPress: linkTo(Route.ContractForm) }}
        empty={{ icon: 'file-sign', message: t('emptyHint') }}
        renderItem={(contract) => (
          <ContractCard
            contract={contract}
            onPress={linkTo(Route.ContractDetail, { id: contract.id })}
          />
        )}
      />
    </Screen>
  );
}
