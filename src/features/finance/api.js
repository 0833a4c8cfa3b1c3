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

/**
 * @param {Schemas['InvoiceInput']} body
 * @returns {Promise<Schemas['InvoiceOutput']>}
 */
export const recordInvoice = (body, options) => http.post('/invoices', body, options);

/**
 * @param {{id: string} & Schemas['VoidInput']} variables
 * @returns {Promise<Schemas['InvoiceOutput']>}
 */
export const voidInvoice = ({ id, reason }, options) =>
  http.post(`/invoices/${id}/void`, { reason }, options);

/** @returns {Promise<Schemas['Page_ReceiptRowOutput_']>} */
export const listReceipts = (params) => http.get('/receipts', params);

/** @returns {Promise<Schemas['ReceiptOutput']>} */
export const getReceipt = (id) => http.get(`/receipts/${id}`);

/**
 * @param {Schemas['ReceiptInput']} body
 * @returns {Promise<Schemas['ReceiptOutput']>}
 */
export const recordReceipt = (body, options) => http.post('/receipts', body, options);

/**
 * @param {{id: string} & Schemas['VoidInput']} variables
 * @returns {Promise<Schemas['ReceiptOutput']>}
 */
export const voidReceipt = ({ id, reason }, options) =>
  http.post(`/receipts/${id}/void`, { reason }, options);

/** @returns {Promise<Schemas['Page_LedgerEntryOutput_']>} */
export const listLedgerEntries = (params) => http.get('/ledger-entries', params);

/**
 * @param {Schemas['AdjustmentInput']} body
 * @returns {Promise<Schemas['LedgerEntryOutput']>}
 */
export const postAdjustment = (body, options) => http.post('/adjustments', body, options);

/** @returns {Promise<Schemas['Page_StatementRowOutput_']>} */
export const listStatements = (params) => http.get('/statements', params);

/** @returns {Promise<Schemas['StatementOutput']>} */
export const getStatement = (id) => http.get(`/statements/${id}`);

/** @returns {Promise<Schemas['Page_LedgerEntryOutput_']>} */
export const listStatementLines = (id, params) => http.get(`/statements/${id}/lines`, params);

/** @returns {Promise<Schemas['IssueOutput']>} */
export const previewIssue = (month) => http.get('/statements/issue', { month });

/**
 * @param {Schemas['IssueInput']} body
 * @returns {Promise<Schemas['IssueOutput']>}
 */
export const issueStatements = (body, options) => http.post('/statements/issue', body, options);

/** @returns {Promise<Schemas['StatementOutput']>} */
export const confirmStatement = ({ id }, options) =>
  http.post(`/statements/${id}/confirm`, {}, options);

/**
 * @param {{id: string} & Schemas['DisputeInput']} variables
 * @returns {Promise<Schemas['StatementOutput']>}
 */
export const disputeStatement = ({ id, reason }, options) =>
  http.post(`/statements/${id}/dispute`, { reason }, options);

/**
 * @param {{id: string} & Schemas['ReplyInput']} variables
 * @returns {Promise<Schemas['StatementOutput']>}
 */
export const replyToDispute = ({ id, comment }, options) =>
  http.post(`/statements/${id}/reply`, { comment }, options);
