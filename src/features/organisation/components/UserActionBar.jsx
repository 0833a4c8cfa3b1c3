import { useTranslation } from 'react-i18next';
import { ActionBar, Button, ConfirmSheet, useSheet } from '../../../design-system';
import { useResetPassword, useSaveUser } from '../hooks';

export function UserActionBar({ user, onDisable, onResetPassword }) {
  const { t } = useTranslation('organisation');
  const { id, name, allowedActions } = user;
  const resetSheet = useSheet();
  const reset = useResetPassword({ onSuccess: onResetPassword });
  const save = useSaveUser({ successMessage: t('users.enabled', { name }) });
  return (
    <>
      <ActionBar>
        {allowedActions.includes('disable') && (
          <Button
            label={t('disabling.submit')}
            variant="danger"
            write={save}
            onPress={onDisable}
            grow
          />
        )}
        {allowedActions.includes('resetPassword') && (
          <Button
            label={t('users.resetPassword')}
            icon="lock-reset"
            variant="tonal"
            write={reset}
            onPress={resetSheet.open}
            grow={2}
          />
        )}
        {allowedActions.includes('enable') && (
          <Button
            label={t('users.enable')}
            write={save}
            onPress={() => save.send({ id, status: 'active' })}
            grow
          />
        )}
      </ActionBar>
      <ConfirmSheet
        sheet={resetSheet}
        title={t('users.resetTitle', { name })}
        message={t('users.resetMessage')}
        confirmLabel={t('users.resetPassword')}
        write={reset}
        variables={id}
      />
    </>
  );
}
