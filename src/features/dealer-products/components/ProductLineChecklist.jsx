import { useTranslation } from 'react-i18next';
import { CardSegment, CheckRow, PagedList, useSearch } from '../../../design-system';
import { joinParts, toggleItem } from '../../../utils';
import { describeExpiry } from '../../prices';
import { useProductLineList } from '../hooks';

/** Every product line, to choose from. One that `authorisations` cover today is shown but fixed. */
export function ProductLineChecklist({ header, authorisations, selectedIds, onChange }) {
  const { t } = useTranslation('dealer-products');
  const search = useSearch(t('authorise.searchHint'));
  const query = useProductLineList({ search: search.value });

  function renderLine(line, index) {
    const current = authorisations.find(({ productLineId }) => productLineId === line.id);
    const isAuthorised = Boolean(current) && current.status !== 'expired';
    const detail = isAuthorised
      ? t('authorise.authorised')
      : t('authorise.productCount', { count: line.productCount });
    return (
      <CardSegment isFirst={index === 0} isLast={index === query.items.length - 1}>
        <CheckRow
          title={line.name}
          subtitle={joinParts(detail, current && describeExpiry(current))}
          isChecked={selectedIds.includes(line.id) || isAuthorised}
          // A line that someone else authorised meanwhile must stay free to deselect.
          isDisabled={isAuthorised && !selectedIds.includes(line.id)}
          onChange={(isChecked) => onChange(toggleItem(selectedIds, line.id, isChecked))}
        />
      </CardSegment>
    );
  }

  return (
    <PagedList
      query={query}
      header={header}
      search={search}
      empty={{ icon: 'shape-outline', message: t('authorise.noLines') }}
      renderItem={renderLine}
      isDense
    />
  );
}
