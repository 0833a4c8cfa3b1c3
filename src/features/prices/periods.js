import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getToday, shiftDate } from '../../utils';

/** The last day of the `monthCount` months that begin on `startDate`. */
export function getPeriodEnd(startDate, monthCount) {
  return shiftDate(format(addMonths(parseISO(startDate), monthCount), 'yyyy-MM-dd'), -1);
}

export const clampToToday = (date) => (date < getToday() ? getToday() : date);

/** The day on which the renewal of a period that ends on `validTo` begins. */
export const getRenewalStart = (validTo) => clampToToday(shiftDate(validTo, 1));
