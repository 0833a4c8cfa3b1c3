import { createListRule, createRuleMessage } from '../../utils';

export const TONES_BY_AUTHORISATION_STATUS = { expiring: 'warning', expired: 'error' };

// The lengths that one tap gives a new or renewed authorisation, in months.
export const AUTHORISATION_MONTH_COUNTS = [6, 12, 24];
export const DEFAULT_MONTH_COUNT = 12;

// The most that the server authorises or renews in one request.
export const MAX_LINE_COUNT = 100;

export const createLineIdsRule = () =>
  createListRule({ max: MAX_LINE_COUNT }).min(1, createRuleMessage('noLineChosen'));
