import { useTranslation } from 'react-i18next';
import { ActionBar, Button, ConfirmSheet, ReasonSheet, useSheet } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { useCancelOrder, useCloseOrder } from '../hooks';

/** The order's allowed actions, least important first. The last one is the main button. */
export function OrderActionBar({ order }) {
  const { t } = useTranslation('orders');
  const linkTo = useRouteLink();
  const discardSheet = useSheet();
  const cancelSheet = useSheet();
  const closeSheet = useSheet();
  const cancel = useCancelOrder({ successMessage: t('orderCancelled') });
  const close = useCloseOrder({ successMessage: t('remainderClosed') });
  const { id } = order;
  const isDraft = order.status === 'draft';

  const buttons = [
    { action: 'cancel', write: cancel, onPress: (isDraft ? discardSheet : cancelSheet).open },
    { action: 'close', write: close, onPress: closeSheet.open },
    { action: 'return', onPress: linkTo(Route.ReturnForm, { orderId: id }) },
    { action: 'change', onPress: linkTo(Route.OrderChangeForm, { orderId: id }) },
    { action: 'reorder', onPress: linkTo(Route.OrderForm, { reorderId: id }) },
    { action: 'submit', onPress: linkTo(Route.OrderForm, { id }) },
    { action: 'ship', onPress: linkTo(Route.ShipmentForm, { orderId: id }) },
  ].filter(({ action, onPress }) => onPress && order.allowedActions.includes(action));

  function getVariant({ write }, index) {
    if (write) {
      return 'danger';
    }
    return index === buttons.length - 1 ? 'primary' : 'tonal';
  }

  return (
    <>
      <ActionBar>
        {buttons.map((button, index) => (
          <Button
            key={button.action}
            label={t(`orderActions.${button.action}`)}
            variant={getVariant(button, index)}
            write={button.write}
            onPress={button.onPress}
            grow
          />
        ))}
      </ActionBar>
      <ConfirmSheet
        sheet={discardSheet}
        title={t('cancelDraftTitle')}
        message={t('cancelDraftMessage')}
        confirmLabel={t('orderActions.cancel')}
        cancelLabel={t('keepDraft')}
        write={cancel}
        variables={{ id }}
        isDestructive
      />
      <ReasonSheet
        sheet={cancelSheet}
        title={t('cancelTitle')}
        message={t('cancelMessage', { amount: order.total })}
        submitLabel={t('orderActions.cancel')}
        write={cancel}
        toVariables={({ reason }) => ({ id, reason })}
        isDestructive
      />
      <ReasonSheet
        sheet={closeSheet}
        title={t('closeTitle')}
        message={t('closeMessage')}
        submitLabel={t('orderActions.close')}
        write={close}
        toVariables={({ reason }) => ({ id, reason })}
        isDestructive
      />
    </>
  );
}
