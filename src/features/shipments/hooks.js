import { usePagedQuery, useRecordQuery, useScreenQuery, useWrite } from '../../api';
import * as api from './api';

export const useShipmentList = (params) =>
  usePagedQuery({ queryKey: ['shipments'], fetchPage: api.listShipments, params });

export const useWaitingOrderList = (params) =>
  usePagedQuery({ queryKey: ['shipments', 'queue'], fetchPage: api.listWaitingOrders, params });

export const useShipmentQuery = (id) =>
  useRecordQuery({ queryKey: ['shipments'], getRecord: api.getShipment, id });

export const useShipmentFormQuery = (orderId) =>
  useScreenQuery({
    queryKey: ['shipments', 'form', orderId],
    queryFn: () => api.getShipmentForm(orderId),
  });

export const useCreateShipment = (options) => useWrite(api.createShipment, options);
export const useAddLogisticsEvent = (options) => useWrite(api.addLogisticsEvent, options);
export const useDeliverShipment = (options) => useWrite(api.deliverShipment, options);
export const useVoidShipment = (options) => useWrite(api.voidShipment, options);
