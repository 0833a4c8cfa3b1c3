import { usePagedQuery, useRecordQuery, useScreenQuery, useWrite } from '../../api';
import * as api from './api';

export const useOrderList = (params) =>
  usePagedQuery({ queryKey: ['orders'], fetchPage: api.listOrders, params });

export const useOrderQuery = (id) =>
  useRecordQuery({ queryKey: ['orders'], getRecord: api.getOrder, id });

export const useOrderFormQuery = (sourceOrderId) =>
  useScreenQuery({
    queryKey: ['orders', 'form', sourceOrderId],
    queryFn: () => api.getOrderForm(sourceOrderId),
  });

export const useSubmitOrder = (options) => useWrite(api.submitOrder, options);
export const useSaveDraft = (options) => useWrite(api.saveDraft, options);
export const useCancelOrder = (options) => useWrite(api.cancelOrder, options);
export const useCloseOrder = (options) => useWrite(api.closeOrder, options);
export const useRequestChange = (options) => useWrite(api.requestChange, options);
