import { useTranslation } from 'react-i18next';
import { useSheet } from '../../design-system';
import { useRouteLink } from '../../hooks';
import { Route } from '../../routes';
import { createCallHandler } from '../../utils';

const ICONS_BY_ACTION = {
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

  const guardAction = (action, onPress) =>
    dealer?.allowedActions.includes(action) ? onPress : undefined;

  const handlers = {
    call: createCallHandler(dealer?.contactPhone),
    edit: guardAction('edit', linkTo(Route.DealerForm, { id: dealerId })),
    authorise: guardAction('authorise', linkTo(Route.AuthorisationForm, { dealerId })),
    requestPrice: guardAction('requestPrice', linkTo(Route.PriceForm, { dealerId, kind: 'price' })),
    requestTerms: guardAction('requestTerms', linkTo(Route.PaymentTermsForm, { dealerId })),
    addNote: guardAction('addNote', sheets.note.open),
    transfer: guardAction('transfer', sheets.transfer.open),
    suspend: guardAction('suspend', sheets.suspend.open),
    resume: guardAction('resume', sheets.resume.open),
    finance: linkTo(Route.Finance, { dealerId }),
    recordReceipt: linkTo(Route.ReceiptForm, { dealerId }),
    recordInvoice: linkTo(Route.InvoiceForm, { dealerId }),
    adjustBalance: linkTo(Route.AdjustmentForm, { dealerId }),
  };
  const actionEntries = Object.entries(handlers).map(([name, onPress]) => [
    name,
    { icon: ICONS_BY_ACTION[name], label: t(`dealerActions.${name}`), onPress: dealer && onPress },
  ]);
  return { actions: Object.fromEntries(actionEntries), sheets };
}
