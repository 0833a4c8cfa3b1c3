import { useScreenQuery } from '../../api';
import * as api from './api';

export const WORKBENCH_QUERY_KEY = ['workbench'];

/** The summary and every count badge, the tab bar's included. */
export const useWorkbenchQuery = () =>
  useScreenQuery({ queryKey: WORKBENCH_QUERY_KEY, queryFn: api.getWorkbench });
