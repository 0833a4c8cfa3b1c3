import { usePagedQuery, useScreenQuery, useWrite } from '../../api';
import { PRODUCT_LINE_SOURCE } from '../../components/catalogSources';
import * as api from './api';
import { MAX_LINE_COUNT } from './authorisations';

export const useCatalogList = (dealerId, params, options) =>
  usePagedQuery({
    queryKey: ['dealers', dealerId, 'catalog'],
    fetchPage: (pageParams) => api.listCatalog(dealerId, pageParams),
    params,
    ...options,
  });

export const useDealerProductQuery = (ids) =>
  useScreenQuery({ queryKey: ['dealerProducts', ids], queryFn: () => api.getDealerProduct(ids) });

export const usePurchaseList = (ids, options) =>
  usePagedQuery({
    queryKey: ['dealerProducts', ids, 'purchases'],
    fetchPage: (params) => api.listPurchases(ids, params),
    ...options,
  });

export const useAuthorisationList = (params, options) =>
  usePagedQuery({
    queryKey: ['authorisations'],
    fetchPage: api.listAuthorisations,
    params: { ...params, limit: MAX_LINE_COUNT },
    ...options,
  });

export const useProductLineList = (params) => usePagedQuery({ ...PRODUCT_LINE_SOURCE, params });

export const useExpiryList = (params) =>
  usePagedQuery({ queryKey: ['expiries'], fetchPage: api.listExpiries, params });

export const useAuthoriseLines = (options) => useWrite(api.authoriseLines, options);

export const useRenewLines = (options) => useWrite(api.renewLines, options);

export const useRevokeLine = (options) => useWrite(api.revokeLine, options);

export const useExcludeProduct = (options) => useWrite(api.excludeProduct, options);

export const useRestoreProduct = (options) => useWrite(api.restoreProduct, options);
