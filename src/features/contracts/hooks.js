import { usePagedQuery, useRecordQuery, useScreenQuery, useWrite } from '../../api';
import * as api from './api';

export const LINKABLE_ORDER_SOURCE = {
  queryKey: ['contracts', 'linkableOrders'],
  fetchPage: api.listLinkableOrders,
};

export const useContractList = (params) =>
  usePagedQuery({ queryKey: ['contracts'], fetchPage: api.listContracts, params });

export const useContractQuery = (id) =>
  useRecordQuery({ queryKey: ['contracts'], getRecord: api.getContract, id });

export const useContractFormQuery = ({ orderId, sourceProcessId }) =>
  useScreenQuery({
    queryKey: ['contracts', 'form', orderId, sourceProcessId],
    queryFn: () => api.getContractForm({ orderId, sourceProcessId }),
    enabled: Boolean(orderId ?? sourceProcessId),
  });

/** The sum of the orders, and how far `amount` is from it. */
export const useContractQuoteQuery = (orderIds, amount) =>
  useScreenQuery({
    queryKey: ['contracts', 'quote', orderIds, amount],
    queryFn: () => api.quoteContract({ orderIds, amount }),
    enabled: orderIds.length > 0,
    gcTime: 0,
    meta: { isPersisted: false },
  });

export const useSubmitContract = (options) => useWrite(api.submitContract, options);
