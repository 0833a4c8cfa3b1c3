import { usePagedQuery, useScreenQuery, useWrite } from '../../api';
import { getContract, getContractForm, listContracts, quoteContract, submitContract } from './api';

export const useContractList = (params) =>
  usePagedQuery({ queryKey: ['contracts'], fetchPage: listContracts, params });

export const useContractQuery = (id) =>
  useScreenQuery({ queryKey: ['contracts', id], queryFn: () => getContract(id) });

export const useContractFormQuery = ({ orderId, sourceProcessId }) =>
  useScreenQuery({
    queryKey: ['contracts', 'form', orderId, sourceProcessId],
    queryFn: () => getContractForm({ orderId, sourceProcessId }),
    enabled: Boolean(orderId ?? sourceProcessId),
  });

/** The sum of the orders, and how far `amount` is from it. */
export const useContractQuote = (orderIds, amount) =>
  useScreenQuery({
    queryKey: ['contracts', 'quote', orderIds, amount],
    queryFn: () => quoteContract({ orderIds, amount }),
    enabled: orderIds.length > 0,
    gcTime: 0,
    meta: { isPersisted: false },
  });

export const useSubmitContract = (options) => useWrite(submitContract, options);
