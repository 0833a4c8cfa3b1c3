import { usePagedQuery, useScreenQuery, useWrite } from '../../api';
import { getPrice, listPricePurchases, listPrices, requestPrice, revokePrice } from './api';

export const usePriceList = (params) =>
  usePagedQuery({ queryKey: ['prices'], fetchPage: listPrices, params });

export const usePriceQuery = (id) =>
  useScreenQuery({ queryKey: ['prices', id], queryFn: () => getPrice(id), enabled: Boolean(id) });

export const usePricePurchases = (id, options) =>
  usePagedQuery({
    queryKey: ['prices', id, 'purchases'],
    fetchPage: (params) => listPricePurchases(id, params),
    ...options,
  });

export const useRequestPrice = (options) => useWrite(requestPrice, options);

export const useRevokePrice = (options) => useWrite(revokePrice, options);
