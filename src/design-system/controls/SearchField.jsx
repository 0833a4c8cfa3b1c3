import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestRef } from '../../hooks';
import { IconButton } from './IconButton';
import { Input } from './Input';

const DEBOUNCE_MS = 300;
const MAX_SEARCH_LENGTH = 100;

/** Calls `onChange` with the trimmed text once typing pauses. Setting `value` replaces the text. */
export function SearchField({ value, onChange, placeholder, autoFocus }) {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const reportedValueRef = useRef(value);
  const onChangeRef = useLatestRef(onChange);

  useEffect(() => {
    if (value !== reportedValueRef.current) {
      reportedValueRef.current = value;
      setText(value);
    }
  }, [value]);

  useEffect(() => {
    const search = text.trim();
    if (search === reportedValueRef.current) {
      return undefined;
    }
    const reportSearch = () => {
      reportedValueRef.current = search;
      onChangeRef.current(search);
    };
    const timer = setTimeout(reportSearch, search ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [text, onChangeRef]);

  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('actions.clearSearch')}
      onPress={() => setText('')}
      isPlain
    />
  );
  return (
    <Input
      role="searchbox"
      aria-label={t('actions.search')}
      icon="magnify"
      value={text}
      onChangeText={setText}
      placeholder={placeholder ?? t('actions.search')}
      maxLength={MAX_SEARCH_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      action={text ? clearButton : null}
    />
  );
}
