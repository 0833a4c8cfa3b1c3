import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** The search and the Active/Archived chips of both lists: query `params`, and PagedList props. */
export function useCatalogFilters(placeholder) {
  const { t } = useTranslation('catalog');
  const [search, setSearch] = useState('');
  const [isArchived, setIsArchived] = useState(null);
  const options = [
    { value: null, label: t('active') },
    { value: true, label: t('archived') },
  ];
  return {
    params: { search, isArchived },
    listProps: {
      search: { value: search, onChange: setSearch, placeholder },
      filter: { options, value: isArchived, onChange: setIsArchived },
    },
  };
}
