import { useTranslation } from 'react-i18next';
import { Stack } from '../basics/Layout';
import { Button } from '../controls/Button';
import { Sheet } from './Sheet';

/**
 * Asks before an action. Confirming sends `write` with `variables` and closes on success, or,
 * without a write, closes and calls `onConfirm`.
 */
export function ConfirmSheet({
  sheet,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  write,
  variables,
  onConfirm,
  children,
}) {
  const { t } = useTranslation();

  function confirmAction() {
    if (write) {
      write.send(variables, { onSuccess: sheet.close });
    } else {
      sheet.close();
      onConfirm();
    }
  }

  return (
    <Sheet sheet={sheet} title={title} message={message}>
      {children}
      <Stack gap="sm">
        <Button
          label={confirmLabel ?? t('actions.confirm')}
          variant={isDestructive ? 'destructive' : 'primary'}
          write={write}
          onPress={confirmAction}
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="neutral"
          onPress={sheet.close}
        />
      </Stack>
    </Sheet>
  );
}
