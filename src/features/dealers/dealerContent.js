import { countDaysUntil, formatShortDate } from '../../utils';

const RECENT_DAY_COUNT = 60;

/** 'ordered today', 'ordered 9 days ago', or the date after RECENT_DAY_COUNT days. */
export function describeLastOrder({ lastOrderAt }, t) {
  if (!lastOrderAt) {
    return t('lastOrder.never');
  }
  const dayCount = -countDaysUntil(lastOrderAt);
  if (dayCount <= 1) {
    return t(dayCount === 1 ? 'lastOrder.yesterday' : 'lastOrder.today');
  }
  return dayCount <= RECENT_DAY_COUNT
    ? t('lastOrder.daysAgo', { dayCount })
    : t('lastOrder.onDate', { date: formatShortDate(lastOrderAt) });
}

/** '1 line expires in 12 days' or '3 lines expiring, the first today'. */
export function describeExpiries({ expiryDates }, t) {
  const dayCount = countDaysUntil(expiryDates[0]);
  const when = dayCount > 0 ? t('expiry.inDays', { count: dayCount }) : t('expiry.today');
  const lineCount = expiryDates.length;
  return t(lineCount === 1 ? 'expiry.oneLine' : 'expiry.severalLines', { lineCount, when });
}
