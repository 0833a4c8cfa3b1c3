import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useSheet } from '../sheets/useSheet';

/** Asks before the user leaves a screen whose `form` has changes that `write` has not saved. */
export function LeaveGuard({ form, write }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const [isDirty, setIsDirty] = useState(false);
  // A save resets the form and navigates in the same tick, before the state above has rendered.
  const isDirtyRef = useRef(false);
  const { subscribe } = form;

  useEffect(() => {
    function handleChange(state) {
      isDirtyRef.current = state.isDirty;
      setIsDirty(state.isDirty);
    }
    return subscribe({ formState: { isDirty: true }, callback: handleChange });
  }, [subscribe]);

  usePreventRemove(isDirty, ({ data }) =>
    isDirtyRef.current ? sheet.open(data.action) : navigation.dispatch(data.action),
  );

  return (
    <ConfirmSheet
      sheet={sheet}
      title={t('form.discardTitle')}
      message={t(write.mayBeSaved ? 'form.discardSentMessage' : 'form.discardMessage')}
      confirmLabel={t('form.discard')}
      cancelLabel={t('form.keepEditing')}
      onConfirm={() => navigation.dispatch(sheet.value)}
      isDestructive
    />
  );
}
