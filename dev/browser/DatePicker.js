import { useTheme } from '../../src/context/theme';
import { parseLocalDate, toLocalDate } from '../../src/domain/dates/localDate';

export function DatePicker({ value, minimumDate, onChange }) {
  const { isDark } = useTheme();
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={toLocalDate(value)}
      min={toLocalDate(minimumDate)}
      max="9999-12-31"
      onChange={({ target }) => target.value && onChange(parseLocalDate(target.value))}
      style={{ padding: 12, fontSize: 16, colorScheme: isDark ? 'dark' : 'light' }}
    />
  );
}
