import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearch } from '../../design-system';

/** The search and the Active/Archived chips of both lists: query `params`, and PagedList props. */
export function useCatalogFilters(placeholder) {
  const { t } = useTranslation('catalog');
  const search = useSearch(placeholder);
  const [isArchived, setIsArchived] = useState(null);
  const options = [
    { value: null, label: t('active') },
    { value: true, label: t('archived') },
  ];
  return {
    params: { search: search.value, isArchived },
    listProps: {
      search,
      filter: { options, value: isArchived, onChange: setIsArchived },
    },
  };
}
