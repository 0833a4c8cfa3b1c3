import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api';
import { Button } from '../controls/Button';
import { CheckRow } from '../controls/ToggleRows';
import { useSearch } from '../data/listControls';
import { PagedList } from '../data/PagedList';
import { ActionBar } from '../screen/ActionBar';
import { Sheet } from './Sheet';

export const describeByName = (record) => ({ title: record.name });

function RecordPicker({
  source,
  describeRecord = describeByName,
  selectedIds = [],
  isMultiple,
  searchPlaceholder,
  empty,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const search = useSearch(searchPlaceholder);
  const query = usePagedQuery({ ...source, params: { ...source.params, search: search.value } });

  function selectRecord(record, isSelected) {
    if (!isMultiple) {
      onClose();
    }
    onSelect(record, isSelected || !isMultiple);
  }

  const renderRecord = (record) => (
    <CheckRow
      role={isMultiple ? 'checkbox' : 'radio'}
      isChecked={selectedIds.includes(record.id)}
      onChange={(isSelected) => selectRecord(record, isSelected)}
      {...describeRecord(record)}
    />
  );

  return (
    <>
      <PagedList
        query={query}
        search={search}
        renderItem={renderRecord}
        empty={empty}
        keyboardDismissMode="on-drag"
        isDense
      />
      {isMultiple && (
        <ActionBar>
          <Button
            label={`${t('actions.done')} · ${t('form.selectedCount', { count: selectedIds.length })}`}
            accessibilityLabel={t('actions.done')}
            onPress={onClose}
            grow
          />
        </ActionBar>
      )}
    </>
  );
}

/**
 * Picks records from a list that the server searches.
 *
 * @param {object} props
 * @param {object} props.source usePagedQuery's `{queryKey, fetchPage, params?}`
 * @param {Function} [props.describeRecord] gives a record's CheckRow props: `{title, subtitle, …}`
 * @param {Function} props.onSelect `(record, isSelected)`, for each tap; a single choice also closes
 */
export function RecordPickerSheet({ sheet, title, ...pickerProps }) {
  return (
    <Sheet sheet={sheet} title={title} isTall>
      <RecordPicker onClose={sheet.close} {...pickerProps} />
    </Sheet>
  );
}
