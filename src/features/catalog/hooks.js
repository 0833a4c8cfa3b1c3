import { usePagedQuery, useScreenQuery, useWrite } from '../../api';
import * as api from './api';

export const PRODUCT_LINE_SOURCE = { queryKey: ['productLines'], fetchPage: api.listProductLines };

export const useProductLineList = (params) => usePagedQuery({ ...PRODUCT_LINE_SOURCE, params });

export const useProductList = (params) =>
  usePagedQuery({ queryKey: ['products'], fetchPage: api.listProducts, params });

export const useProductQuery = (id) =>
  useScreenQuery({
    queryKey: ['products', id],
    queryFn: () => api.getProduct(id),
    enabled: Boolean(id),
  });

export const useSaveProduct = (options) => useWrite(api.saveProduct, options);
export const useSaveProductLine = (options) => useWrite(api.saveProductLine, options);
