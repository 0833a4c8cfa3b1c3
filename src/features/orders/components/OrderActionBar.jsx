import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ActionBar,
  Button,
  ConfirmSheet,
  createMenuAction,
  IconButton,
  MenuSheet,
  ReasonSheet,
  Row,
  spacing,
  useSheet,
} from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { useCancelOrder, useCloseOrder } from '../hooks';

const MAX_BUTTON_COUNT = 2;

const ICONS_BY_ACTION = {
  cancel: 'close-circle-outline',
  close: 'playlist-remove',
  return: 'package-variant',
  change: 'swap-horizontal',
  reorder: 'cart-plus',
};

/**
 * The order's allowed actions, least important first. The last one is the main button. When there
 * are more than MAX_BUTTON_COUNT, the others go to a menu.
 */
export function OrderActionBar({ order }) {
  const { t } = useTranslation('orders');
  const linkTo = useRouteLink();
  const menuSheet = useSheet();
  const discardSheet = useSheet();
  const cancelSheet = useSheet();
  const closeSheet = useSheet();
  const cancel = useCancelOrder({ successMessage: t('orderCancelled') });
  const close = useCloseOrder({ successMessage: t('remainderClosed') });
  const { id } = order;
  const isDraft = order.status === 'draft';

  const actions = [
    { action: 'cancel', write: cancel, onPress: (isDraft ? discardSheet : cancelSheet).open },
    { action: 'close', write: close, onPress: closeSheet.open },
    { action: 'return', onPress: linkTo(Route.ReturnForm, { orderId: id }) },
    { action: 'change', onPress: linkTo(Route.OrderChangeForm, { orderId: id }) },
    { action: 'reorder', onPress: linkTo(Route.OrderForm, { reorderId: id }) },
    { action: 'submit', onPress: linkTo(Route.OrderForm, { id }) },
    { action: 'ship', onPress: linkTo(Route.ShipmentForm, { orderId: id }) },
  ].filter(({ action, onPress }) => onPress && order.allowedActions.includes(action));
  const buttonCount = actions.length > MAX_BUTTON_COUNT ? 1 : MAX_BUTTON_COUNT;
  const buttons = actions.slice(-buttonCount);
  const menuActions = actions.slice(0, -buttonCount).map(({ action, write, onPress }) => ({
    icon: ICONS_BY_ACTION[action],
    label: t(`orderActions.${action}`),
    isDestructive: Boolean(write),
    onPress,
  }));

  function getVariant({ write }, index) {
    if (write) {
      return 'danger';
    }
    return index === buttons.length - 1 ? 'primary' : 'tonal';
  }

  return (
    <>
      <ActionBar>
        {menuActions.length > 0 && (
          <Row>
            <IconButton {...createMenuAction(menuSheet)} />
          </Row>
        )}
        {buttons.map((button, index) => (
          <Button
            key={button.action}
            label={t(`orderActions.${button.action}`)}
            variant={getVariant(button, index)}
            write={button.write}
            onPress={button.onPress}
            style={styles.button}
          />
        ))}
      </ActionBar>
      <MenuSheet sheet={menuSheet} actions={menuActions} />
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

const styles = StyleSheet.create({
  // Each button starts from the width of its label, which an equal share may be too narrow for.
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
