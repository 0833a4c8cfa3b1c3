import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createFilterOptions,
  PagedList,
  RecordCard,
  Screen,
  useSearch,
} from '../../../design-system';
import { useIsDealerUser, useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatDay, formatMoney, joinParts } from '../../../utils';
import { ReturnStateBadge, TONES_BY_STATE } from '../components/ReturnStateBadge';
import { useReturnList } from '../hooks';
import { describeGoods, isDeclined } from '../returnContent';

export function ReturnListScreen({ route }) {
  const { t } = useTranslation('returns');
  const linkTo = useRouteLink();
  const { orderId } = route.params;
  const showsDealer = !useIsDealerUser() && !orderId;
  const search = useSearch(t(showsDealer ? 'staffSearchHint' : 'searchHint'));
  const [state, setState] = useState(null);
  const query = useReturnList({ orderId, search: search.value, state });

  const stateOptions = createFilterOptions(Object.keys(TONES_BY_STATE), (value) =>
    t(`returnStates.${value}`),
  );
  const renderReturn = (record) => (
    <RecordCard
      title={record.no}
      badge={<ReturnStateBadge state={record.state} />}
      subtitle={joinParts(showsDealer && record.dealerName, describeGoods(record, t))}
      detail={formatDay(record.createdAt)}
      detailTone="secondary"
      amount={formatMoney(record.amount)}
      amountTone={isDeclined(record) ? 'secondary' : undefined}
      onPress={linkTo(Route.ReturnDetail, { id: record.id })}
    />
  );

  return (
    <Screen title={t('title')} subtitle={orderId && query.firstPage?.items[0]?.orderNo}>
      <PagedList
        query={query}
        search={search}
        filter={{ options: stateOptions, value: state, onChange: setState }}
        create={{ label: t('newReturn'), onPress: linkTo(Route.ReturnForm, { orderId }) }}
        empty={{ icon: 'package-variant', message: t('emptyHint') }}
        renderItem={renderReturn}
      />
    </Screen>
  );
}
