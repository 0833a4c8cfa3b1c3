import { useTranslation } from 'react-i18next';
import { useSheet } from '../../design-system';
import { useRouteLink } from '../../hooks';
import { Route } from '../../routes';
import { createCallHandler } from '../../utils';

const ACTION_ICONS = {
  call: 'phone-outline',
  edit: 'pencil-outline',
  authorise: 'shield-check-outline',
  requestPrice: 'tag-plus-outline',
  requestTerms: 'calendar-clock-outline',
  addNote: 'note-edit-outline',
  transfer: 'account-arrow-right-outline',
  suspend: 'pause-circle-outline',
  resume: 'play-circle-outline',
  finance: 'file-table-outline',
  recordReceipt: 'cash-check',
  recordInvoice: 'receipt-text-outline',
  adjustBalance: 'scale-balance',
};

/**
 * What the user can do with `dealer` (undefined while it loads). `actions` holds
 * `{icon, label, onPress}` by name, without `onPress` where the action is not allowed.
 * `sheets` goes to DealerActionSheets.
 */
export function useDealerActions(dealer) {
  const { t } = useTranslation('dealers');
  const linkTo = useRouteLink();
  const sheets = {
    note: useSheet(),
    suspend: useSheet(),
    resume: useSheet(),
    transfer: useSheet(),
  };
  const dealerId = dealer?.id;

  const ifAllowed = (action, onPress) =>
    dealer?.allowedActions.includes(action) ? onPress : undefined;

  const handlers = {
    call: createCallHandler(dealer?.contactPhone),
    edit: ifAllowed('edit', linkTo(Route.DealerForm, { id: dealerId })),
    authorise: ifAllowed('authorise', linkTo(Route.AuthorisationForm, { dealerId })),
    requestPrice: ifAllowed('requestPrice', linkTo(Route.PriceForm, { dealerId, kind: 'price' })),
    requestTerms: ifAllowed('requestTerms', linkTo(Route.PaymentTermsForm, { dealerId })),
    addNote: ifAllowed('addNote', sheets.note.open),
    transfer: ifAllowed('transfer', sheets.transfer.open),
    suspend: ifAllowed('suspend', sheets.suspend.open),
    resume: ifAllowed('resume', sheets.resume.open),
    finance: linkTo(Route.Finance, { dealerId }),
    recordReceipt: linkTo(Route.ReceiptForm, { dealerId }),
    recordInvoice: linkTo(Route.InvoiceForm, { dealerId }),
    adjustBalance: linkTo(Route.AdjustmentForm, { dealerId }),
  };
  const actionEntries = Object.entries(handlers).map(([name, onPress]) => [
    name,
    { icon: ACTION_ICONS[name], label: t(`dealerActions.${name}`), onPress: dealer && onPress },
  ]);
  return { actions: Object.fromEntries(actionEntries), sheets };
}
