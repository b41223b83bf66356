import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldFrame } from '../../components/FieldFrame';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useServices } from '../../context/services';
import { formatLongDate } from '../../domain/dates/formatDate';
import { parseLocalDate, toLocalDate } from '../../domain/dates/localDate';

/** `value`, `minimum` and the `onChange` argument are local `YYYY-MM-DD` dates. */
export function DateField({
  label,
  value,
  minimum,
  errorMessage,
  isOpen,
  onOpenChange,
  onChange,
  onPickerLayout,
}) {
  const { DatePicker } = useServices();
  const dateText = formatLongDate(parseLocalDate(value));

  function togglePicker() {
    Keyboard.dismiss();
    // A calendar cannot show a date below its minimum, and reports no change when it clamps one.
    if (value < minimum) onChange(minimum);
    onOpenChange(!isOpen);
  }

  return (
    <>
      <FieldFrame isFocused={isOpen} errorMessage={errorMessage}>
        <Touchable
          aria-label={`${label}, ${dateText}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={styles.button}
        >
          <View style={styles.text}>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
            <AppText>{dateText}</AppText>
          </View>
          <Icon name={isOpen ? 'chevron-up' : 'calendar-outline'} color="accent" />
        </Touchable>
      </FieldFrame>
      {isOpen && (
        <View onLayout={onPickerLayout}>
          <DatePicker
            value={parseLocalDate(value)}
            minimumDate={parseLocalDate(minimum)}
            onChange={(date) => onChange(toLocalDate(date))}
            onClose={() => onOpenChange(false)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: SPACING.xs },
});
