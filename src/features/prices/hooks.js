import { usePagedQuery, useRecordQuery, useWrite } from '../../api';
import * as api from './api';

export const usePriceList = (params) =>
  usePagedQuery({ queryKey: ['prices'], fetchPage: api.listPrices, params });

export const usePriceQuery = (id) =>
  useRecordQuery({ queryKey: ['prices'], getRecord: api.getPrice, id });

export const usePricePurchaseList = (id, options) =>
  usePagedQuery({
    queryKey: ['prices', id, 'purchases'],
    fetchPage: (params) => api.listPricePurchases(id, params),
    ...options,
  });

export const useRequestPrice = (options) => useWrite(api.requestPrice, options);

export const useRevokePrice = (options) => useWrite(api.revokePrice, options);
