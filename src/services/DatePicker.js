import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { useTheme } from '../context/theme';
import { useStableCallback } from '../hooks/useStableCallback';

/**
 * The platform's calendar, open while it is mounted: inline on iOS, and on Android a dialog that
 * calls `onClose` when it closes. `value`, `minimumDate` and the `onChange` argument are Dates.
 */
export function DatePicker({ value, minimumDate, onChange, onClose }) {
  const { colors, isDark } = useTheme();

  // Android opens the dialog again whenever a callback's identity changes.
  const handleDismiss = useStableCallback(onClose);
  const handleValueChange = useStableCallback((_event, date) => {
    if (Platform.OS === 'android') onClose();
    onChange(date);
  });

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={value}
      minimumDate={minimumDate}
      accentColor={colors.accent}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
