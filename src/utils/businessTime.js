import { useSessionStore } from '../stores/session';

const DEFAULT_TIME_ZONE = 'Asia/Shanghai';
const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formattersByTimeZone.get(timeZone);
}

/**
 * Converts a Date to `{date: 'YYYY-MM-DD', time: 'HH:mm'}` in the business time zone.
 * It reads the digits of `format`, because date-fns time zones need Intl polyfills on Hermes.
 */
export function toBusinessTime(instant) {
  const timeZone = useSessionStore.getState().user?.timeZone ?? DEFAULT_TIME_ZONE;
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(instant).match(/\d+/g);
  // With hour12=false, some engines print the hour after midnight as 24.
  const paddedHour = String(Number(hour) % 24).padStart(2, '0');
  return { date: `${year}-${month}-${day}`, time: `${paddedHour}:${minute}` };
}
