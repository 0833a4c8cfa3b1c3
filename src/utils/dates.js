import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../i18n';
import { toBusinessTime } from './businessTime';

const DATE_FORMATS = {
  en: {
    locale: enUS,
    date: 'd MMM yyyy',
    dayOfYear: 'd MMM',
    weekdayDate: 'EEE d MMM yyyy',
    month: 'MMMM yyyy',
    monthName: 'MMMM',
    shortMonthName: 'MMM',
  },
  zh: {
    locale: zhCN,
    date: 'yyyy年M月d日',
    dayOfYear: 'M月d日',
    weekdayDate: 'yyyy年M月d日 EEE',
    month: 'yyyy年M月',
    monthName: 'M月',
    shortMonthName: 'M月',
  },
};

// Every `value` below is an instant from the API, a 'YYYY-MM-DD' date or a 'YYYY-MM' month.
function parseValue(value) {
  return parseISO(value.includes('T') ? toBusinessTime(new Date(value)).date : value);
}

function formatAs(value, formatName) {
  const formats = DATE_FORMATS[i18n.language];
  return format(parseValue(value), formats[formatName], { locale: formats.locale });
}

/** Today in the business time zone, as 'YYYY-MM-DD'. */
export const getToday = () => toBusinessTime(new Date()).date;

export const getCurrentMonth = () => getToday().slice(0, 7);

export const shiftDate = (date, dayCount) =>
  format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');

export const shiftMonth = (month, monthCount) =>
  format(addMonths(parseISO(month), monthCount), 'yyyy-MM');

/** Calendar days from today to `value`; negative for the past. */
export const countDaysUntil = (value) =>
  differenceInCalendarDays(parseValue(value), parseISO(getToday()));

/** '22 Jan 2027' */
export const formatDate = (value) => formatAs(value, 'date');

/** 'Fri 22 Jan 2027' */
export const formatWeekdayDate = (value) => formatAs(value, 'weekdayDate');

/** '2027' */
export const formatYear = (value) => format(parseValue(value), 'yyyy');

/** 'January 2027' */
export const formatMonth = (value) => formatAs(value, 'month');

/** 'January' */
export const formatMonthName = (value) => formatAs(value, 'monthName');

/** 'Jan' */
export const formatShortMonthName = (value) => formatAs(value, 'shortMonthName');

/** '22 Jan', with the year when it is not the current one. */
export function formatShortDate(value) {
  const isCurrentYear = parseValue(value).getFullYear() === parseISO(getToday()).getFullYear();
  return formatAs(value, isCurrentYear ? 'dayOfYear' : 'date');
}

/** 'Today', 'Yesterday' or the short date. */
export function formatDay(value) {
  const relativeKey = { 0: 'time.today', '-1': 'time.yesterday' }[countDaysUntil(value)];
  return relativeKey ? i18n.t(relativeKey) : formatShortDate(value);
}

/** '09:36' */
export const formatTime = (instant) => toBusinessTime(new Date(instant)).time;

/** 'Today 09:36' or '9 Jan 14:02' */
export const formatDateTime = (instant) => `${formatDay(instant)} ${formatTime(instant)}`;

/** '5 min ago', '3 h ago', 'Yesterday', '2 days ago', and the short date after a week. */
export function formatRelativeTime(instant) {
  const minuteCount = differenceInMinutes(new Date(), new Date(instant));
  const dayCount = -countDaysUntil(instant);
  if (minuteCount < 1) {
    return i18n.t('time.justNow');
  }
  if (minuteCount < 60) {
    return i18n.t('time.minutesAgo', { count: minuteCount });
  }
  if (dayCount === 0) {
    return i18n.t('time.hoursAgo', { count: Math.floor(minuteCount / 60) });
  }
  if (dayCount > 1 && dayCount < 7) {
    return i18n.t('time.daysAgo', { count: dayCount });
  }
  return formatDay(instant);
}
