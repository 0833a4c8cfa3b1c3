import { keepPreviousData } from '@tanstack/react-query';
import { usePagedQuery, useScreenQuery, useWrite } from '../../api';
import { DEALER_SOURCE } from '../../components/DealerPicker';
import * as api from './api';

export const useDealerList = (params) => usePagedQuery({ ...DEALER_SOURCE, params });

export const useDealerCountsQuery = ({ search, ownerId }) =>
  useScreenQuery({
    queryKey: ['dealers', 'counts', { search, ownerId }],
    queryFn: () => api.countDealers({ search: search || undefined, ownerId }),
    placeholderData: keepPreviousData,
    meta: { isPersisted: !search },
  });

export const useOverviewQuery = (id) =>
  useScreenQuery({ queryKey: ['dealers', id, 'overview'], queryFn: () => api.getOverview(id) });

export const useActivityList = (id, params) =>
  usePagedQuery({
    queryKey: ['dealers', id, 'activity'],
    fetchPage: (pageParams) => api.listActivity(id, pageParams),
    params,
  });

export const useTermChangeList = (dealerId) =>
  usePagedQuery({
    queryKey: ['payment-terms'],
    fetchPage: api.listTermChanges,
    params: { dealerId },
  });

/** Disabled while `creditLimit` is undefined. */
export const useLimitPreviewQuery = (dealerId, creditLimit) =>
  useScreenQuery({
    queryKey: ['payment-terms', 'preview', dealerId, creditLimit],
    queryFn: () => api.previewLimit({ dealerId, creditLimit }),
    enabled: creditLimit !== undefined,
    meta: { isPersisted: false },
  });

export const useCreateDealer = (options) => useWrite(api.createDealer, options);
export const useUpdateDealer = (options) => useWrite(api.updateDealer, options);
export const useSuspendDealer = (options) => useWrite(api.suspendDealer, options);
export const useResumeDealer = (options) => useWrite(api.resumeDealer, options);
export const useTransferDealer = (options) => useWrite(api.transferDealer, options);
export const useAddNote = (options) => useWrite(api.addNote, options);
export const useDeleteNote = (options) => useWrite(api.deleteNote, options);
export const useRequestTermChange = (options) => useWrite(api.requestTermChange, options);
