import { useQuery } from '@tanstack/react-query';
import { usePagedQuery, useRecordQuery, useScreenQuery, useWrite } from '../../api';
import * as api from './api';

export const RETURNABLE_ORDER_SOURCE = {
  queryKey: ['returns', 'orders'],
  fetchPage: api.listReturnableOrders,
};

export const useReturnList = (params) =>
  usePagedQuery({ queryKey: ['returns'], fetchPage: api.listReturns, params });

export const useReturnQuery = (id) =>
  useRecordQuery({ queryKey: ['returns'], getRecord: api.getReturn, id });

export const useReturnFormQuery = ({ orderId, sourceProcessId }) =>
  useScreenQuery({
    queryKey: ['returns', 'form', orderId, sourceProcessId],
    queryFn: () => api.getReturnForm({ orderId, sourceProcessId }),
    enabled: Boolean(orderId || sourceProcessId),
  });

/** A photo never changes. It is held in memory only, and only while a screen shows it. */
export const usePhotoQuery = (photoPath) =>
  useQuery({
    queryKey: ['returns', 'photos', photoPath],
    queryFn: () => api.getPhoto(photoPath),
    staleTime: 'static',
    gcTime: 0,
    meta: { isPersisted: false },
  });

export const useRequestReturn = (options) => useWrite(api.requestReturn, options);
export const useReceiveReturn = (options) => useWrite(api.receiveReturn, options);
export const useCancelReturn = (options) => useWrite(api.cancelReturn, options);
export const useUploadPhoto = (options) => useWrite(api.uploadPhoto, options);
