import { usePagedQuery, useRecordQuery, useWrite } from '../../api';
import { PRODUCT_LINE_SOURCE, PRODUCT_SOURCE } from '../../components/catalogSources';
import * as api from './api';

export const useProductLineList = (params) => usePagedQuery({ ...PRODUCT_LINE_SOURCE, params });

export const useProductList = (params) => usePagedQuery({ ...PRODUCT_SOURCE, params });

export const useProductQuery = (id) =>
  useRecordQuery({ queryKey: ['products'], getRecord: api.getProduct, id });

export const useSaveProduct = (options) => useWrite(api.saveProduct, options);
export const useSaveProductLine = (options) => useWrite(api.saveProductLine, options);
