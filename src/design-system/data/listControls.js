import { useState } from 'react';
import { i18n } from '../../i18n';

/** The state of a list's search, to pass as PagedList's `search`. */
export function useSearch(placeholder) {
  const [value, onChange] = useState('');
  return { value, onChange, placeholder };
}

/** The options of PagedList's `filter`: All, then each of `values` with its label and count. */
export function createFilterOptions(values, getLabel, countsByValue) {
  return [
    { value: null, label: i18n.t('all') },
    ...values.map((value) => ({ value, label: getLabel(value), count: countsByValue?.[value] })),
  ];
}
