import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api';
import { joinNames, toggleItem } from '../../utils';
import { describeByName, RecordPickerSheet } from '../sheets/RecordPickerSheet';
import { useSheet } from '../sheets/useSheet';
import { usePreselection } from './ChoiceFields';
import { ChooserField } from './FieldFrame';
import { useField } from './useField';

/**
 * A record's id bound to `name`, or with `isMultiple` a list of ids, chosen in a RecordPickerSheet.
 * A required field with a sole option starts with it.
 *
 * @param {object} props
 * @param {object} props.source usePagedQuery's `{queryKey, fetchPage, params?}`
 * @param {object[]} [props.initialRecords] the records of prefilled ids, for their names
 * @param {Function} [props.isPreselectable] whether a record counts as an option to start with
 * @param {Function} [props.onSelect] `(record, isSelected)`, after the value has changed
 */
export function RecordField({
  name,
  source,
  describeRecord = describeByName,
  initialRecords = [],
  isMultiple,
  isPreselectable = () => true,
  onSelect,
  searchPlaceholder,
  empty,
  ...chooserProps
}) {
  const { t } = useTranslation();
  const field = useField(name);
  const sheet = useSheet();
  const [pickedRecords, setPickedRecords] = useState([]);
  const query = usePagedQuery({ enabled: !chooserProps.isDisabled, ...source });
  const selectedIds = [field.value].flat().filter(Boolean);

  // A cached list may be out of date, so only a fresh one proves that there is a sole option.
  const options = query.items.filter(isPreselectable);
  const hasSoleOption = query.isFetchedAfterMount && options.length === 1;
  const soleRecord = hasSoleOption && !chooserProps.isOptional ? options[0] : undefined;
  usePreselection(name, soleRecord?.id, () => onSelect?.(soleRecord, true));

  function selectRecord(record, isSelected) {
    setPickedRecords((records) => [...records, record]);
    field.onChange(isMultiple ? toggleItem(selectedIds, record.id, isSelected) : record.id);
    onSelect?.(record, isSelected);
  }

  function describeSelection() {
    const knownRecords = [...query.items, ...pickedRecords, ...initialRecords];
    const records = selectedIds.map((id) => knownRecords.find((record) => record?.id === id));
    return records.every(Boolean)
      ? joinNames(records.map((record) => describeRecord(record).title))
      : t('form.selectedCount', { count: selectedIds.length });
  }

  return (
    <>
      <ChooserField
        text={describeSelection()}
        error={field.error}
        onPress={sheet.open}
        onClear={() => field.onChange(isMultiple ? [] : null)}
        {...chooserProps}
      />
      <RecordPickerSheet
        sheet={sheet}
        title={chooserProps.label}
        source={source}
        describeRecord={describeRecord}
        selectedIds={selectedIds}
        isMultiple={isMultiple}
        searchPlaceholder={searchPlaceholder}
        empty={empty}
        onSelect={selectRecord}
      />
    </>
  );
}
