const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

// Each function takes a Date, an ISO timestamp or epoch milliseconds, and uses the local time zone.

/** "March 2027" */
export function formatMonth(time) {
  const date = new Date(time);
  return `${MONTH_NAMES[date.getMonth()]} ${date.getFullYear()}`;
}

/** "2 March 2027" */
export function formatLongDate(time) {
  return `${new Date(time).getDate()} ${formatMonth(time)}`;
}

/** "2 Mar" */
export function formatShortDate(time) {
  const date = new Date(time);
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()].slice(0, 3)}`;
}

let timeFormat;

/** "2 Mar, 9:41 AM", with the clock style of the device's locale. */
export function formatDateTime(time) {
  // Constructing an Intl formatter is slow on Hermes, so one is shared.
  timeFormat ??= new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
  return `${formatShortDate(time)}, ${timeFormat.format(new Date(time))}`;
}
