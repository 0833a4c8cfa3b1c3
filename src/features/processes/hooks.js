import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePagedQuery, useWrite } from '../../api';
import { PROCESSES_QUERY_KEY } from '../../components/useProcessQuery';
import * as api from './api';

export const useProcessList = (params) =>
  usePagedQuery({ queryKey: PROCESSES_QUERY_KEY, fetchPage: api.listProcesses, params });

export const createTransferTargetSource = (id) => ({
  queryKey: [...PROCESSES_QUERY_KEY, id, 'reviewers'],
  fetchPage: (params) => api.listTransferTargets(id, params),
});

/** Shows the outcome at once, so that the buttons of a decided process cannot be tapped again. */
export function useProcessAction(options) {
  const { t } = useTranslation('processes');
  const queryClient = useQueryClient();
  return useWrite(api.sendProcessAction, {
    successMessage: (process, { action }) =>
      t(`done.${action}`, { name: process.currentReviewerName }),
    onSuccess: (process) => queryClient.setQueryData([...PROCESSES_QUERY_KEY, process.id], process),
    ...options,
  });
}
