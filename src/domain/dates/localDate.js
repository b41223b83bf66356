// A local date is a `YYYY-MM-DD` string. `toISOString` and `Date.parse` work in UTC, which would
// move it by a day in some time zones.

const padNumber = (value, length) => String(value).padStart(length, '0');

/** Returns the local date of `time`: a Date or epoch milliseconds. */
export function toLocalDate(time) {
  const date = new Date(time);
  const month = padNumber(date.getMonth() + 1, 2);
  return `${padNumber(date.getFullYear(), 4)}-${month}-${padNumber(date.getDate(), 2)}`;
}

/** Returns a Date at local noon, an hour that no daylight-saving change skips. */
export function parseLocalDate(localDate) {
  const [year, month, day] = localDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function addDays(localDate, dayCount) {
  const date = parseLocalDate(localDate);
  date.setDate(date.getDate() + dayCount);
  return toLocalDate(date);
}

/** Returns the same instant as `time`, written with the local UTC offset, so it keeps its local date. */
export function toLocalTimestamp(time) {
  const offsetMinutes = -new Date(time).getTimezoneOffset();
  const localTime = new Date(Date.parse(time) + offsetMinutes * 60_000).toISOString().slice(0, -1);
  const offsetText = new Date(Math.abs(offsetMinutes) * 60_000).toISOString().slice(11, 16);
  return `${localTime}${offsetMinutes < 0 ? '-' : '+'}${offsetText}`;
}
