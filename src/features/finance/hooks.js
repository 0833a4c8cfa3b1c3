import { MAX_PAGE_SIZE, usePagedQuery, useRecordQuery, useScreenQuery, useWrite } from '../../api';
import * as api from './api';

// For rows that show inside a card.
const CARD_PAGE_PARAMS = { limit: MAX_PAGE_SIZE };

export const useTotalsQuery = (params) =>
  useScreenQuery({ queryKey: ['financeTotals', params], queryFn: () => api.getTotals(params) });

export const useAccountQuery = (dealerId) =>
  useRecordQuery({ queryKey: ['accounts'], getRecord: api.getAccount, id: dealerId });

export const useInvoiceList = (params) =>
  usePagedQuery({ queryKey: ['invoices'], fetchPage: api.listInvoices, params });

export const useInvoiceQuery = (id) =>
  useRecordQuery({ queryKey: ['invoices'], getRecord: api.getInvoice, id });

export const UNINVOICED_DEALER_SOURCE = {
  queryKey: ['uninvoicedDealers'],
  fetchPage: api.listUninvoicedDealers,
};

export const useUninvoicedShipmentList = (dealerId) =>
  usePagedQuery({
    queryKey: ['uninvoicedShipments', dealerId],
    fetchPage: (params) => api.listUninvoicedShipments(dealerId, params),
    params: CARD_PAGE_PARAMS,
  });

export const useInvoiceQuoteQuery = (shipmentIds) =>
  useScreenQuery({
    queryKey: ['invoiceQuote', shipmentIds],
    queryFn: () => api.quoteInvoice(shipmentIds),
    enabled: shipmentIds.length > 0,
    meta: { isPersisted: false },
    // A quote is refused once its shipments are invoiced, so a write must not refetch it.
    staleTime: 'static',
  });

export const useReceiptList = (params) =>
  usePagedQuery({ queryKey: ['receipts'], fetchPage: api.listReceipts, params });

export const useReceiptQuery = (id) =>
  useRecordQuery({ queryKey: ['receipts'], getRecord: api.getReceipt, id });

export const useLedgerEntryList = (params) =>
  usePagedQuery({ queryKey: ['ledgerEntries'], fetchPage: api.listLedgerEntries, params });

export const useStatementList = (params) =>
  usePagedQuery({ queryKey: ['statements'], fetchPage: api.listStatements, params });

export const useStatementQuery = (id) =>
  useRecordQuery({ queryKey: ['statements'], getRecord: api.getStatement, id });

export const useStatementLineList = (id) =>
  usePagedQuery({
    queryKey: ['statements', id, 'lines'],
    fetchPage: (params) => api.listStatementLines(id, params),
    params: CARD_PAGE_PARAMS,
  });

export const useIssuePreviewQuery = (month) =>
  useScreenQuery({
    queryKey: ['issuePreview', month],
    queryFn: () => api.previewIssue(month),
    meta: { isPersisted: false },
  });

export const useRecordInvoice = (options) => useWrite(api.recordInvoice, options);
export const useVoidInvoice = (options) => useWrite(api.voidInvoice, options);
export const useRecordReceipt = (options) => useWrite(api.recordReceipt, options);
export const useVoidReceipt = (options) => useWrite(api.voidReceipt, options);
export const usePostAdjustment = (options) => useWrite(api.postAdjustment, options);
export const useIssueStatements = (options) => useWrite(api.issueStatements, options);
export const useConfirmStatement = (options) => useWrite(api.confirmStatement, options);
export const useDisputeStatement = (options) => useWrite(api.disputeStatement, options);
export const useReplyToDispute = (options) => useWrite(api.replyToDispute, options);
