import { http } from '../../api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TotalsOutput']>} */
export const getTotals = (params) => http.get('/finance/totals', params);

/** @returns {Promise<Schemas['AccountOutput']>} */
export const getAccount = (dealerId) => http.get(`/dealers/${dealerId}/account`);

/** @returns {Promise<Schemas['Page_InvoiceRowOutput_']>} */
export const listInvoices = (params) => http.get('/invoices', params);

/** @returns {Promise<Schemas['InvoiceOutput']>} */
export const getInvoice = (id) => http.get(`/invoices/${id}`);

/** @returns {Promise<Schemas['Page_UninvoicedDealerOutput_']>} */
export const listUninvoicedDealers = (params) => http.get('/finance/uninvoiced-dealers', params);

/** @returns {Promise<Schemas['Page_InvoiceShipmentOutput_']>} */
export const listUninvoicedShipments = (dealerId, params) =>
  http.get(`/dealers/${dealerId}/uninvoiced-shipments`, params);

/** @returns {Promise<Schemas['InvoiceAmountsOutput']>} */
export const quoteInvoice = (shipmentIds) =>
  http.postWithoutKey('/invoices/quote', { shipmentIds });

/** @param {Schemas['InvoiceInput']} body */
export const recordInvoice = (body, options) => http.post('/invoices', body, options);

export const voidInvoice = ({ id, reason }, options) =>
  http.post(`/invoices/${id}/void`, { reason }, options);

/** @returns {Promise<Schemas['Page_ReceiptRowOutput_']>} */
export const listReceipts = (params) => http.get('/receipts', params);

/** @returns {Promise<Schemas['ReceiptOutput']>} */
export const getReceipt = (id) => http.get(`/receipts/${id}`);

/** @param {Schemas['ReceiptInput']} body */
export const recordReceipt = (body, options) => http.post('/receipts', body, options);

export const voidReceipt = ({ id, reason }, options) =>
  http.post(`/receipts/${id}/void`, { reason }, options);

/** @returns {Promise<Schemas['Page_LedgerEntryOutput_']>} */
export const listLedgerEntries = (params) => http.get('/ledger-entries', params);

/** @param {Schemas['AdjustmentInput']} body */
export const postAdjustment = (body, options) => http.post('/adjustments', body, options);

/** @returns {Promise<Schemas['Page_StatementRowOutput_']>} */
export const listStatements = (params) => http.get('/statements', params);

/** @returns {Promise<Schemas['StatementOutput']>} */
export const getStatement = (id) => http.get(`/statements/${id}`);

/** @returns {Promise<Schemas['Page_LedgerEntryOutput_']>} */
export const listStatementLines = (id, params) => http.get(`/statements/${id}/lines`, params);

/** @returns {Promise<Schemas['IssueOutput']>} */
export const previewIssue = (month) => http.get('/statements/issue', { month });

/** @returns {Promise<Schemas['IssueOutput']>} */
export const issueStatements = (body, options) => http.post('/statements/issue', body, options);

export const confirmStatement = ({ id }, options) =>
  http.post(`/statements/${id}/confirm`, {}, options);

export const disputeStatement = ({ id, reason }, options) =>
  http.post(`/statements/${id}/dispute`, { reason }, options);

export const replyToDispute = ({ id, comment }, options) =>
  http.post(`/statements/${id}/reply`, { comment }, options);
